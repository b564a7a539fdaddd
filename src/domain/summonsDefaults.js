import { getIssuePermission, SUMMONS_TYPES } from './documentTypes';
import { getEscalationType } from './followUp';

export const NO_PERMIT_REASON = 'no_permit';

const DEFAULT_DEADLINE_DAYS = 15;

export function listIssuableSummonsTypes(permissions) {
  return SUMMONS_TYPES.filter(type =>
    permissions.includes(getIssuePermission(type)),
  );
}

/** Returns the values of a new summons, which can be issued as they are unless the permit is valid. */
export function createSummonsValues(property, permitVerdict) {
  return {
    type: 'warning',
    reasons: permitVerdict === 'valid' ? [] : [NO_PERMIT_REASON],
    reasonText: '',
    recipientName: property.ownerName || property.developerName || '',
    deadlineDays: DEFAULT_DEADLINE_DAYS,
    observations: '',
  };
}

/** Returns the values that follow from `summons`: the next type, or the same if the role cannot issue that. */
export function createEscalationValues(summons, permissions) {
  const nextType = getEscalationType(summons.type);
  return {
    type: listIssuableSummonsTypes(permissions).includes(nextType)
      ? nextType
      : summons.type,
    reasons: summons.reasons,
    reasonText: summons.reasonText ?? '',
    recipientName: summons.recipientName,
    escalatedSummonsId: summons.id,
  };
}
