export const FOLLOW_UP_APPEARANCES = {
  open: { tone: 'primary', icon: 'time' },
  overdue: { tone: 'warning', icon: 'time' },
  complied: { tone: 'success', icon: 'checkmark-circle' },
  escalated: { tone: 'neutral', icon: 'arrow-up-circle' },
  corrected: { tone: 'neutral', icon: 'create' },
  withdrawn: { tone: 'neutral', icon: 'remove-circle' },
  referred: { tone: 'neutral', icon: 'paper-plane' },
  lifted: { tone: 'success', icon: 'lock-open' },
};

export const CASE_EVENT_ICONS = {
  deliveryAttempt: 'mail-outline',
  visit: 'clipboard-outline',
  complied: 'checkmark-circle-outline',
  referred: 'paper-plane-outline',
  extended: 'calendar-outline',
  withdrawn: 'remove-circle-outline',
  photoLost: 'image-outline',
  signatureReturned: 'return-up-back-outline',
};

export const CASE_DRAFT_ICONS = {
  deliveryAttempt: CASE_EVENT_ICONS.deliveryAttempt,
  visit: CASE_EVENT_ICONS.visit,
  site: 'flag-outline',
};
