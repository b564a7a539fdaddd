/** The actions that the server audits, by entity type, in the order of the filter. */
const ACTIONS_BY_ENTITY_TYPE = {
  document: ['issued', 'refused', 'reviewed', 'pdfRendered'],
  caseEvent: [
    'printed',
    'pdfShared',
    'deliveryAttempt',
    'visit',
    'complied',
    'referred',
    'extended',
    'withdrawn',
    'photoLost',
    'signatureReturned',
  ],
  share: ['created', 'opened', 'revoked'],
  photo: ['uploaded'],
  signatureRequest: ['requested'],
  caseFile: ['exported'],
  property: [
    'created',
    'updated',
    'reported',
    'confirmed',
    'merged',
    'mergeReceived',
  ],
  permit: ['created', 'updated'],
  import: ['imported'],
  assignment: ['assigned', 'unassigned', 'transferred'],
  officer: [
    'created',
    'updated',
    'deactivated',
    'reactivated',
    'signatureUpdated',
    'identityBound',
  ],
  device: ['revoked', 'reinstated'],
  settings: ['updated'],
  reservedRange: ['reserved'],
};

const ICONS_BY_ENTITY_TYPE = {
  document: 'document-text-outline',
  caseEvent: 'clipboard-outline',
  share: 'link-outline',
  photo: 'camera-outline',
  signatureRequest: 'create-outline',
  caseFile: 'archive-outline',
  property: 'business-outline',
  permit: 'shield-checkmark-outline',
  import: 'cloud-upload-outline',
  assignment: 'git-branch-outline',
  officer: 'person-outline',
  device: 'phone-portrait-outline',
  settings: 'settings-outline',
};

const ADVERSE_ACTIONS = ['refused', 'photoLost', 'deactivated', 'revoked'];

/** Each audited action, as "entityType.action". */
export const ACTION_KEYS = Object.entries(ACTIONS_BY_ENTITY_TYPE).flatMap(
  ([entityType, actions]) => actions.map(action => `${entityType}.${action}`),
);

/** An action that a newer server writes reads as its key. */
export function getActionLabel(t, actionKey) {
  return t(`audit:actions.${actionKey}`, { defaultValue: actionKey });
}

export function getEntryAppearance({ entityType, action }) {
  return {
    icon: ICONS_BY_ENTITY_TYPE[entityType] ?? 'server-outline',
    tone: ADVERSE_ACTIONS.includes(action) ? 'danger' : 'primary',
  };
}
