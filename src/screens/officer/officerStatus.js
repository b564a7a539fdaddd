export const OFFICER_STATUS_APPEARANCES = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  invited: { tone: 'warning', icon: 'mail' },
  deactivated: { tone: 'neutral', icon: 'remove-circle' },
};

/** @param {import('../../api/schema.gen').components['schemas']['Officer']} officer */
export function getOfficerStatus(officer) {
  if (!officer.active) {
    return 'deactivated';
  }
  return officer.hasSignedIn ? 'active' : 'invited';
}
