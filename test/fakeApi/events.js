import { createReceipt, refreshCase } from './cases';
import { requirePermission, validateBody } from './problem';

const PERMISSIONS_BY_TYPE = {
  deliveryAttempt: 'issueSummons',
  complied: 'issueSummons',
  referred: 'issueSummons',
  extended: 'amendSummons',
  withdrawn: 'amendSummons',
  signatureReturned: 'signReport',
};

export function createEventRoutes(store) {
  function getProgressPatch(event) {
    const isOutdated = store
      .list('caseEvent')
      .some(
        other =>
          other.propertyId === event.propertyId &&
          other.progressPct !== undefined &&
          other.occurredAt > event.occurredAt,
      );
    return event.progressPct === undefined || isOutdated
      ? {}
      : { progressPct: event.progressPct };
  }

  function insertEvent(officer, event) {
    if (PERMISSIONS_BY_TYPE[event.type]) {
      requirePermission(officer, PERMISSIONS_BY_TYPE[event.type]);
    }
    store.get('property', event.propertyId, 'propertyId');
    if (event.documentId) {
      store.get('document', event.documentId, 'documentId');
    }
    store.put(
      'caseEvent',
      { ...event, ...createReceipt(store, officer) },
      { ownerId: officer.id },
    );
    refreshCase(store, event.propertyId, getProgressPatch(event));
  }

  function createEventRoute(path, schemaName, type) {
    function handle({ officer, body }) {
      validateBody(schemaName, body);
      return store.createOnce('caseEvent', officer, body, () =>
        insertEvent(officer, { type, ...body }),
      );
    }
    return { route: `POST ${path}`, status: 201, handle };
  }

  return [
    createEventRoute('/document-events', 'DocumentEventInput'),
    createEventRoute(
      '/delivery-attempts',
      'DeliveryAttemptInput',
      'deliveryAttempt',
    ),
    createEventRoute('/visits', 'VisitInput', 'visit'),
    createEventRoute('/follow-ups', 'FollowUpInput'),
    createEventRoute('/photo-losses', 'PhotoLossInput', 'photoLost'),
    createEventRoute(
      '/signature-returns',
      'SignatureReturnInput',
      'signatureReturned',
    ),
  ];
}
