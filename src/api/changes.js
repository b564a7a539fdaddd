const PAGE_TIMEOUT_MS = 60000;

/** @returns {Promise<import('./schema.gen').components['schemas']['ChangePage']>} */
export function fetchChanges(client, cursor) {
  return client.request({
    method: 'GET',
    path: '/changes',
    params: { query: { cursor } },
    timeoutMs: PAGE_TIMEOUT_MS,
    isExpected: page =>
      Array.isArray(page?.items) && typeof page.nextCursor === 'string',
  });
}
