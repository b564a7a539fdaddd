import { isSummons } from './documentTypes';

// Strongest first. The server applies the same order, so the order of arrival has no effect.
const OUTCOMES = [
  'corrected',
  'withdrawn',
  'lifted',
  'referred',
  'escalated',
  'complied',
];
const ENDING_OUTCOMES = ['corrected', 'withdrawn', 'lifted'];
const ESCALATION_TYPES = { warning: 'notice', notice: 'stoppage' };

export function isFollowUpOpen(document) {
  return (
    ['open', 'overdue'].includes(document.followUpStatus) &&
    isInEffect(document)
  );
}

/** Whether a supervisor has asked for a correction of `document` that does not exist yet. */
export function isAwaitingCorrection({ review, correctedById }) {
  return review?.outcome === 'correctionRequested' && !correctedById;
}

/** Returns `corrected`, `withdrawn` or `lifted` for a document that no longer applies. */
export function getEndingStatus({ correctedById, followUpStatus }) {
  return correctedById
    ? 'corrected'
    : ENDING_OUTCOMES.find(outcome => outcome === followUpStatus);
}

export function isStoppageInForce(document) {
  return (
    document.type === 'stoppage' &&
    !getEndingStatus(document) &&
    isInEffect(document)
  );
}

/** Returns the summons type that follows `type`, or undefined after a Work Stoppage Order. */
export function getEscalationType(type) {
  return ESCALATION_TYPES[type];
}

/** A record that the server refused stays visible, but changes no status. */
export function isInEffect(record) {
  return record.syncStatus !== 'failed' && record.syncStatus !== 'abandoned';
}

/** Maps a document ID to the later facts about it, as `{type, id?, dueOn?}`. */
function indexFacts(documents, events) {
  const factsByDocumentId = new Map();
  function addFact(documentId, fact) {
    if (documentId) {
      factsByDocumentId.set(documentId, [
        ...(factsByDocumentId.get(documentId) ?? []),
        fact,
      ]);
    }
  }

  for (const document of documents.filter(isInEffect)) {
    addFact(document.correctedDocumentId, {
      type: 'corrected',
      id: document.id,
    });
    addFact(document.liftedSummonsId, { type: 'lifted' });
    addFact(document.escalatedSummonsId, { type: 'escalated' });
  }
  for (const event of events.filter(isInEffect)) {
    addFact(event.documentId, event);
  }
  return factsByDocumentId;
}

function deriveSummonsMembers(summons, facts, today) {
  const factTypes = new Set([
    summons.followUpStatus,
    ...facts.map(fact => fact.type),
  ]);
  const extensionDates = facts
    .filter(fact => fact.type === 'extended')
    .map(fact => fact.dueOn);
  const currentDueOn = [
    summons.currentDueOn ?? summons.dueOn,
    ...extensionDates,
  ]
    .sort()
    .pop();
  return {
    state: factTypes.has('printed') ? 'printed' : summons.state,
    currentDueOn,
    followUpStatus:
      OUTCOMES.find(outcome => factTypes.has(outcome)) ??
      (currentDueOn < today ? 'overdue' : 'open'),
  };
}

/**
 * Returns `documents` with the members that the server derives brought up to date with the other
 * `documents` and the `events`, which the server may not have received yet.
 */
export function deriveDocumentStatuses(documents, events, today) {
  const factsByDocumentId = indexFacts(documents, events);
  return documents.map(document => {
    const facts = factsByDocumentId.get(document.id) ?? [];
    return {
      ...document,
      correctedById:
        document.correctedById ??
        facts.find(fact => fact.type === 'corrected')?.id,
      ...(isSummons(document.type) &&
        deriveSummonsMembers(document, facts, today)),
    };
  });
}
