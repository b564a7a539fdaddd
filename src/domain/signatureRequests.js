import { v5 } from 'uuid';
import { createDocumentContent, pickFields } from './documentContent';
import { isInEffect } from './followUp';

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

/** Applies the reports that sign `requests`, and the events that return them, ahead of the server. */
export function deriveRequestStatuses(requests, documents, events) {
  return requests.map(request => {
    const isAnswer = record =>
      record.signatureRequestId === request.id && isInEffect(record);
    const report = documents.find(isAnswer);
    if (report) {
      return { ...request, status: 'signed', documentId: report.id };
    }
    const event = events.find(isAnswer);
    if (event && request.status === 'pending') {
      return {
        ...request,
        status: 'returned',
        returnedBy: event.officer,
        returnComment: event.note,
      };
    }
    return request;
  });
}
