export const SUMMONS_TYPES = ['warning', 'notice', 'stoppage'];

const SUMMONS_TRAITS = {
  permission: 'issueSummons',
  photoOwnerType: 'summons',
  formRoute: 'SummonsForm',
};

const TRAITS_BY_TYPE = {
  warning: SUMMONS_TRAITS,
  notice: SUMMONS_TRAITS,
  stoppage: { ...SUMMONS_TRAITS, permission: 'issueStoppage' },
  report: {
    permission: 'signReport',
    photoOwnerType: 'report',
    formRoute: 'ReportForm',
  },
  compliance: {
    permission: 'submitCompliance',
    photoOwnerType: 'compliance',
    formRoute: 'ComplianceForm',
  },
  lifting: {
    permission: 'issueStoppage',
    photoOwnerType: 'lifting',
    formRoute: 'LiftingForm',
  },
};

const CASE_FORM_ROUTES = {
  visit: 'VisitForm',
  deliveryAttempt: 'DeliveryAttemptForm',
  site: 'SiteForm',
};

// What each form needs. The type that is chosen on it can need more, as may signing a report.
const FORM_PERMISSIONS = {
  SummonsForm: 'issueSummons',
  ReportForm: 'writeReport',
  ComplianceForm: 'submitCompliance',
  LiftingForm: 'issueStoppage',
  DeliveryAttemptForm: 'issueSummons',
};

export function isSummons(type) {
  return SUMMONS_TYPES.includes(type);
}

export function getIssuePermission(type) {
  return TRAITS_BY_TYPE[type].permission;
}

export function getPhotoOwnerType(type) {
  return TRAITS_BY_TYPE[type].photoOwnerType;
}

/** `type` is a draft's: a document type, or one of the case records that are kept as drafts. */
export function getFormRoute(type) {
  return CASE_FORM_ROUTES[type] ?? TRAITS_BY_TYPE[type].formRoute;
}

/** Whether `permissions` allow the form of a draft of `type`. */
export function canUseForm(type, permissions) {
  const permission = FORM_PERMISSIONS[getFormRoute(type)];
  return !permission || permissions.includes(permission);
}

export function getDisplayNumber(document) {
  return document.number ?? document.provisionalNumber;
}
