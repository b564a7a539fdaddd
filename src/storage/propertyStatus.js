import {
  deriveDocumentStatuses,
  isFollowUpOpen,
  isStoppageInForce,
} from '../domain/followUp';
import { filterOutdatedHistories } from './caseHistories';
import { mapCaseMembers } from './properties';
import { listStatusRecords } from './records';

/** Resolves to the summonses and visits of each of `propertyIds`, merged sites included. */
export async function groupStatusRecords(executor, propertyIds, today) {
  const caseIdsByMemberId = await mapCaseMembers(executor, propertyIds);
  const { document: documents, caseEvent: events } = await listStatusRecords(
    executor,
    [...caseIdsByMemberId.keys()],
  );
  const recordsByPropertyId = new Map(
    propertyIds.map(id => [id, { documents: [], visits: [] }]),
  );
  const getGroup = record =>
    recordsByPropertyId.get(caseIdsByMemberId.get(record.propertyId));
  for (const document of deriveDocumentStatuses(documents, events, today)) {
    getGroup(document).documents.push(document);
  }
  for (const visit of events.filter(event => event.type === 'visit')) {
    getGroup(visit).visits.push(visit);
  }
  return recordsByPropertyId;
}

function getProgress(property, visits) {
  const [latestVisit] = visits
    .filter(visit => visit.progressPct !== undefined)
    .sort(
      (first, second) =>
        Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
    );
  return latestVisit?.syncStatus === 'pending'
    ? latestVisit.progressPct
    : property.progressPct;
}

function isWorkStopped(property, documents, { isHistoryOutdated, officerId }) {
  const stoppages = documents.filter(isStoppageInForce);
  if (!isHistoryOutdated) {
    return stoppages.length > 0;
  }
  // The feed keeps only the officer's own documents current; the server's flag covers the others.
  return (
    Boolean(property.workStopped) ||
    stoppages.some(stoppage => stoppage.officerId === officerId)
  );
}

/** Adds `nextDueOn`, and applies unsynced records to `workStopped` and `progressPct`. */
export async function addPropertyStatuses(
  executor,
  properties,
  { today, officerId },
) {
  const propertyIds = properties.map(property => property.id);
  const recordsByPropertyId = await groupStatusRecords(
    executor,
    propertyIds,
    today,
  );
  const outdatedIds = await filterOutdatedHistories(executor, propertyIds);
  return properties.map(property => {
    const { documents, visits } = recordsByPropertyId.get(property.id);
    const isHistoryOutdated = outdatedIds.has(property.id);
    return {
      ...property,
      workStopped: isWorkStopped(property, documents, {
        isHistoryOutdated,
        officerId,
      }),
      progressPct: getProgress(property, visits),
      nextDueOn: documents
        .filter(isFollowUpOpen)
        .map(document => document.currentDueOn)
        .sort()[0],
    };
  });
}
