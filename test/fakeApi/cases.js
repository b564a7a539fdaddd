import {
  deriveDocumentStatuses,
  isStoppageInForce,
} from '../../src/domain/followUp';
import { deriveRequestStatuses } from '../../src/domain/signatureRequests';
import { touchHistory } from './register';

export function createReceipt(store, { id, fullName, badgeNo, role }) {
  return {
    officer: { id, fullName, badgeNo, role },
    receivedAt: store.getTime(),
  };
}

export function getCaseHistory(store, propertyId) {
  const { historyRevision } = store.get('property', propertyId);
  const isMember = record =>
    record.propertyId === propertyId ||
    store.get('property', record.propertyId).mergedIntoId === propertyId;
  return {
    propertyId,
    historyRevision,
    documents: store.list('document').filter(isMember),
    events: store.list('caseEvent').filter(isMember),
    photos: store.list('photo').filter(isMember),
    permitChanges: [],
  };
}

function isChanged(stored, derived) {
  return JSON.stringify(stored) !== JSON.stringify(derived);
}

/** Recomputes the derived members of a property's records after one was appended. */
export function refreshCase(store, propertyId, patch) {
  const caseId = store.get('property', propertyId).mergedIntoId ?? propertyId;
  const history = getCaseHistory(store, caseId);
  const isAccountedFor = ({ id }) =>
    Boolean(store.find('photo', id)) ||
    history.events.some(event => event.photoId === id);

  const documents = deriveDocumentStatuses(
    history.documents,
    history.events,
    store.getToday(),
  );
  for (const derivedDocument of documents) {
    const document = {
      ...derivedDocument,
      photosComplete: (derivedDocument.photos ?? []).every(isAccountedFor),
    };
    if (isChanged(store.get('document', document.id), document)) {
      store.put('document', { ...document, revision: document.revision + 1 });
    }
  }
  for (const request of deriveRequestStatuses(
    store.list('signatureRequest'),
    documents,
    history.events,
  )) {
    if (isChanged(store.get('signatureRequest', request.id), request)) {
      store.put('signatureRequest', request);
    }
  }
  touchHistory(store, propertyId, {
    ...patch,
    workStopped: documents.some(isStoppageInForce) || undefined,
  });
}
