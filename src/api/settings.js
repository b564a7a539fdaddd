/** @returns {Promise<import('./schema.gen').components['schemas']['Settings']>} */
export function fetchSettings(client) {
  return client.request({
    method: 'GET',
    path: '/settings',
    isExpected: settings => Number.isInteger(settings?.revision),
  });
}
