// The icon and tone of each status, to spread into a Pill, Banner or MapPin.

export const PERMIT_VERDICT_APPEARANCES = {
  none: { tone: 'danger', icon: 'alert-circle' },
  revoked: { tone: 'danger', icon: 'ban' },
  suspended: { tone: 'danger', icon: 'pause-circle' },
  expired: { tone: 'danger', icon: 'close-circle' },
  pending: { tone: 'warning', icon: 'hourglass' },
  valid: { tone: 'success', icon: 'checkmark-circle' },
};

export const WORK_STOPPED_APPEARANCE = { tone: 'danger', icon: 'hand-left' };

export const DOCUMENT_TYPE_ICONS = {
  warning: 'megaphone-outline',
  notice: 'megaphone-outline',
  stoppage: 'hand-left-outline',
  report: 'document-text-outline',
  compliance: 'ribbon-outline',
  lifting: 'lock-open-outline',
};
