import { v5 } from 'uuid';
import { createDocumentContent, pickFields } from './documentContent';

/**
 * Returns the ID of the draft that a returned request becomes, and so of the request that replaces
 * it. It is derived, so that reopening a request twice gives one draft.
 */
export function getRevisionId(requestId) {
  return v5('revision', requestId);
}

/** Whether `request` was returned to `officerId`, who has not sent it again. */
export function isAwaitingRevision(request, requests, officerId) {
  if (request.status !== 'returned' || request.officer.id !== officerId) {
    return false;
  }
  const revisionId = getRevisionId(request.id);
  return !requests.some(({ id }) => id === revisionId);
}

/** Returns a report draft with the content of `request`, whose photos stay on the server. */
export function createDraftFromRequest(request, id) {
  return {
    id,
    propertyId: request.propertyId,
    type: 'report',
    values: {
      ...pickFields('report', request),
      correctedDocumentId: request.correctedDocumentId,
      photos: request.photos ?? [],
    },
    photos: [],
  };
}

/** Returns the `draft` and `content` that issue `request`. The server requires its fields unchanged. */
export function createSignedReport(request, { id, signatureUrl }) {
  const draft = createDraftFromRequest(request, id);
  const content = {
    ...createDocumentContent(draft, request.snapshot),
    ...pickFields('report', request),
    signatureRequestId: request.id,
    signatureUrl,
  };
  return { draft, content };
}
