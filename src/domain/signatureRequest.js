import { isInEffect } from './followUp';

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
