const ASSIGNED_PAGE_SIZE = 500;

/** @returns {Promise<import('./schema.gen').components['schemas']['PropertyList']>} */
export function fetchAssignedProperties(client, cursor) {
  return client.request({
    method: 'GET',
    path: '/properties',
    params: { query: { assigned: 'me', cursor, limit: ASSIGNED_PAGE_SIZE } },
    isExpected: page => Array.isArray(page?.items),
  });
}

export function fetchProperty(client, id) {
  return client.request({
    method: 'GET',
    path: '/properties/{id}',
    params: { path: { id } },
    isExpected: property => property?.id === id,
  });
}

/** @returns {Promise<import('./schema.gen').components['schemas']['CaseHistory']>} */
export function fetchCaseHistory(client, id) {
  return client.request({
    method: 'GET',
    path: '/properties/{id}/history',
    params: { path: { id } },
    isExpected: history => Array.isArray(history?.documents),
  });
}
