/** What the officers did and saw, kept apart from the phones and the server that are checked against it. */
export function createLedger() {
  const counts = {};
  const attemptedDocumentIds = new Set();
  const confirmedRecords = [];
  return {
    counts,
    attemptedDocumentIds,
    confirmedRecords,
    count(name) {
      counts[name] = (counts[name] ?? 0) + 1;
    },
    addAttemptedDocument: id => attemptedDocumentIds.add(id),
    addConfirmed: record => confirmedRecords.push(record),
  };
}
