import { getFormRoute } from './documentTypes';
import { listSourceLinks } from './sourceLinks';

/**
 * Returns the first of `drafts` that may be the same work as `newDraft`: it has the same form and
 * property, and links to each document that `newDraft` links to. Any site may be the same site.
 */
export function findRelatedDraft(drafts, newDraft) {
  const links = listSourceLinks(newDraft.values);
  return drafts.find(
    ({ id, type, propertyId, values }) =>
      id !== newDraft.id &&
      getFormRoute(type) === getFormRoute(newDraft.type) &&
      (type === 'site' || propertyId === newDraft.propertyId) &&
      values.documentId === newDraft.values.documentId &&
      links.every(({ member, documentId }) => values[member] === documentId),
  );
}
