export const REVIEW_OUTCOME_APPEARANCES = {
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  correctionRequested: { tone: 'warning', icon: 'create' },
};

export const COMPLIANCE_VERDICT_APPEARANCES = {
  compliant: { tone: 'success', icon: 'checkmark-circle' },
  noncompliant: { tone: 'danger', icon: 'close-circle' },
};
