import { getLocalDate } from './deadline';

// Printing and sharing stay in the audit log; a document's state already shows them.
const HIDDEN_EVENT_TYPES = ['printed', 'pdfShared'];

/** Groups the photos that no document or event lists, by officer and day. */
function groupPhotos(photos, timeZone) {
  const groups = new Map();
  for (const photo of photos) {
    if (photo.ownerType === 'property' || photo.signedPaper) {
      const key = `${photo.officer.id} ${getLocalDate(photo.addedAt, timeZone)}`;
      groups.set(key, [...(groups.get(key) ?? []), photo]);
    }
  }
  return [...groups.values()];
}

/**
 * Merges a case history into one list, newest first.
 * @returns {{id: string, kind: 'document' | 'event' | 'photos' | 'permitChange', time: string, subject: any}[]}
 */
export function createTimeline(history, timeZone) {
  const createEntry = (kind, id, time, subject) => ({
    kind,
    id,
    time,
    subject,
  });
  return [
    ...history.documents.map(document =>
      createEntry('document', document.id, document.issuedAt, document),
    ),
    ...history.events
      .filter(event => !HIDDEN_EVENT_TYPES.includes(event.type))
      .map(event => createEntry('event', event.id, event.occurredAt, event)),
    ...groupPhotos(history.photos, timeZone).map(photos =>
      createEntry('photos', photos[0].id, photos[0].addedAt, photos),
    ),
    ...history.permitChanges.map(change =>
      createEntry(
        'permitChange',
        `${change.permit.id} ${change.permit.revision}`,
        change.changedAt,
        change,
      ),
    ),
  ].sort((first, second) => Date.parse(second.time) - Date.parse(first.time));
}
