export const SPREADSHEET_MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** Uploading 50 MB, or checking 500,000 rows, outlasts the default timeout. */
export const IMPORT_TIMEOUT_MS = 10 * 60 * 1000;

/** @returns {Promise<import('./schema.gen').components['schemas']['Import']>} */
export function postImport(client, { id, fileName, filePart, signal }) {
  const body = new FormData();
  body.append('id', id);
  body.append('fileName', fileName);
  body.append('file', filePart);
  return client.request({
    method: 'POST',
    path: '/imports',
    body,
    signal,
    timeoutMs: IMPORT_TIMEOUT_MS,
    isExpected: reply => reply?.id === id,
  });
}
