const PERMISSIONS_BY_ROLE = {
  control: ['issueSummons', 'writeReport'],
  sworn: [
    'issueSummons',
    'issueStoppage',
    'writeReport',
    'signReport',
    'amendSummons',
  ],
  compliance: ['writeReport', 'submitCompliance'],
  supervisor: ['amendSummons', 'supervise'],
};

export function createProfiles() {
  return Object.entries(PERMISSIONS_BY_ROLE).map(
    ([role, permissions], index) => ({
      id: `00000000-0000-4000-8000-00000000000${index + 1}`,
      fullName: `Test ${role}`,
      badgeNo: `T-000${index + 1}`,
      role,
      active: true,
      permissions,
    }),
  );
}

export function createSettings() {
  const wording = {
    requiredAction: 'Bring the works into compliance.',
    appeal: 'Write to the office above.',
  };
  return {
    revision: 1,
    name: 'City of Port-Lumière',
    contactLines: ['Planning control'],
    timeZone: 'Europe/Paris',
    documentLanguage: 'en',
    reasons: [
      {
        code: 'no_permit',
        label: 'Construction without a valid permit',
        legalReference: '',
      },
      {
        code: 'setback',
        label: 'Breach of setback distances',
        legalReference: '',
      },
      {
        code: 'road_obstruction',
        label: 'Obstruction of a public road',
        legalReference: '',
      },
    ],
    wording: Object.fromEntries(
      ['warning', 'notice', 'stoppage', 'report', 'compliance', 'lifting'].map(
        type => [type, wording],
      ),
    ),
    checklistTemplates: [
      {
        name: 'Completed building',
        items: ['Footprint matches the approved plans'],
      },
    ],
  };
}
