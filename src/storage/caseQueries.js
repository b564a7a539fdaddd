import {
  deriveDocumentStatuses,
  isAwaitingCorrection,
  isFollowUpOpen,
} from '../domain/followUp';
import { deriveRequestStatuses } from '../domain/signatureRequests';
import { compareText } from '../domain/text';
import { filterOutdatedHistories, getPermitChanges } from './caseHistories';
import {
  filterAssignedIds,
  mapCaseMembers,
  resolveMergedIds,
} from './properties';
import { groupStatusRecords } from './propertyStatus';
import {
  getRecord,
  listFollowUpPropertyIds,
  listOpenComplianceIds,
  listPropertyRecords,
  listSignatureRecords,
} from './records';

function sortNewestFirst(records, timeMember) {
  return records.sort(
    (first, second) =>
      Date.parse(second[timeMember]) - Date.parse(first[timeMember]),
  );
}

/** Resolves to the cached history with this phone's unsynced records. A merged site has its target's. */
export async function getCaseHistory(executor, propertyId, today) {
  const [caseId] = await resolveMergedIds(executor, [propertyId]);
  const members = await mapCaseMembers(executor, [caseId]);
  const records = await listPropertyRecords(executor, [...members.keys()]);
  const outdatedIds = await filterOutdatedHistories(executor, [caseId]);
  const documents = deriveDocumentStatuses(
    records.document,
    records.caseEvent,
    today,
  );
  return {
    documents: sortNewestFirst(documents, 'issuedAt'),
    events: sortNewestFirst(records.caseEvent, 'occurredAt'),
    photos: sortNewestFirst(records.photo, 'addedAt'),
    permitChanges: sortNewestFirst(
      await getPermitChanges(executor, caseId),
      'changedAt',
    ),
    isCurrent: outdatedIds.size === 0,
  };
}

export async function getDocument(executor, id, today) {
  const document = await getRecord(executor, 'document', id);
  if (!document) {
    return null;
  }
  const { documents } = await getCaseHistory(
    executor,
    document.propertyId,
    today,
  );
  return documents.find(candidate => candidate.id === id);
}

/** Resolves to the open summonses that the officer issued or whose property is assigned to them. */
async function listOpenSummonses(executor, { today, officerId }) {
  const caseIds = await resolveMergedIds(
    executor,
    await listFollowUpPropertyIds(executor),
  );
  const assignedIds = await filterAssignedIds(executor, caseIds);
  const recordsByPropertyId = await groupStatusRecords(
    executor,
    caseIds,
    today,
  );
  return [...recordsByPropertyId]
    .flatMap(([caseId, { documents }]) =>
      documents.filter(
        document => assignedIds.has(caseId) || document.officerId === officerId,
      ),
    )
    .filter(isFollowUpOpen)
    .sort((first, second) =>
      compareText(first.currentDueOn, second.currentDueOn),
    );
}

async function listReportsToCorrect(executor, { today, officerId }) {
  const ids = await listOpenComplianceIds(executor);
  const reports = await Promise.all(
    ids.map(id => getDocument(executor, id, today)),
  );
  return reports.filter(
    report => report?.officerId === officerId && isAwaitingCorrection(report),
  );
}

/** Resolves to the officer's compliance reports that await a correction, then their open summonses. */
export async function listFollowUps(executor, viewer) {
  return [
    ...(await listReportsToCorrect(executor, viewer)),
    ...(await listOpenSummonses(executor, viewer)),
  ];
}

export async function listSignatureRequests(executor) {
  const records = await listSignatureRecords(executor);
  const requests = deriveRequestStatuses(
    records.signatureRequest,
    records.document,
    records.caseEvent,
  );
  return sortNewestFirst(requests, 'requestedAt');
}
