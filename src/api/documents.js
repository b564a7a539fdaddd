/** @returns {Promise<import('./schema.gen').components['schemas']['Document']>} */
export function fetchDocument(client, id) {
  return client.request({
    method: 'GET',
    path: '/documents/{id}',
    params: { path: { id } },
    isExpected: document => document?.id === id,
  });
}
