// The members by which a document names an earlier one.
const SOURCE_MEMBERS = [
  'correctedDocumentId',
  'escalatedSummonsId',
  'liftedSummonsId',
];

/**
 * Returns `{member, documentId}` for each earlier document that `content` names. A correction
 * repeats the links of the corrected document, and its own link comes first.
 */
export function listSourceLinks(content) {
  return SOURCE_MEMBERS.filter(member => content[member]).map(member => ({
    member,
    documentId: content[member],
  }));
}

/** Returns the ID of `document`, then those of the `documents` that it replaces through corrections. */
export function listVersionIds(document, documents) {
  const corrected = documents.find(
    ({ id }) => id === document.correctedDocumentId,
  );
  return [
    document.id,
    ...(corrected ? listVersionIds(corrected, documents) : []),
  ];
}
