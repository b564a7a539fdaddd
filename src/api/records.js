const PHOTO_TIMEOUT_MS = 180000;

/** Posts the serialised `body` of the record `id`, and resolves to the server's record. */
export function postRecord(client, { path, id, body, reclaimNumber }) {
  return client.request({
    method: 'POST',
    path,
    params: { query: { reclaimNumber } },
    body,
    isExpected: record =>
      record?.id === id && Boolean(record.receivedAt ?? record.createdAt),
  });
}

/** @param {import('./schema.gen').components['schemas']['PhotoFields']} fields */
export function postPhoto(client, fields, filePart) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, String(value));
  }
  body.append('file', filePart);
  return client.request({
    method: 'POST',
    path: '/photos',
    body,
    timeoutMs: PHOTO_TIMEOUT_MS,
    isExpected: photo =>
      photo?.id === fields.id && photo.sha256 === fields.sha256,
  });
}
