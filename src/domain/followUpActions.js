import { getIssuePermission } from './documentTypes';
import {
  getEndingStatus,
  getEscalationType,
  isFollowUpOpen,
  isInEffect,
  isStoppageInForce,
} from './followUp';
import { listIssuableSummonsTypes } from './summonsDefaults';

/** Returns the type of the summons that may follow `summons` now, if the role can issue it. */
export function getNextStepType(summons, permissions) {
  const nextType = getEscalationType(summons.type);
  const isOffered =
    summons.followUpStatus === 'overdue' &&
    isInEffect(summons) &&
    listIssuableSummonsTypes(permissions).includes(nextType);
  return isOffered ? nextType : undefined;
}

/** A correction of a withdrawn or lifted summons would put it back in force. */
export function canCorrectDocument(document, permissions) {
  return (
    !getEndingStatus(document) &&
    permissions.includes(getIssuePermission(document.type))
  );
}

export function canLiftSummons(summons, permissions) {
  return isStoppageInForce(summons) && permissions.includes('issueStoppage');
}

export function canRecordDelivery(summons, permissions) {
  return isInEffect(summons) && permissions.includes('issueSummons');
}

/** Returns the values of `FollowUpType` that the role can record on `summons` now. */
export function listFollowUpTypes(summons, permissions) {
  const isOpen = isFollowUpOpen(summons);
  const canRecordOutcome = permissions.includes('issueSummons');
  const canAmend = permissions.includes('amendSummons');
  return [
    isOpen && canRecordOutcome && 'complied',
    isOpen && canRecordOutcome && 'referred',
    isOpen && canAmend && 'extended',
    (isOpen || isStoppageInForce(summons)) && canAmend && 'withdrawn',
  ].filter(Boolean);
}
