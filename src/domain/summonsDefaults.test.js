import { createEscalationValues, createSummonsValues } from './summonsDefaults';

const CONTROL_PERMISSIONS = ['issueSummons'];
const SWORN_PERMISSIONS = ['issueSummons', 'issueStoppage'];

test.each(['none', 'revoked', 'suspended', 'expired', 'pending'])(
  'the verdict %s preselects the no-permit reason',
  verdict => {
    expect(createSummonsValues({}, verdict).reasons).toEqual(['no_permit']);
  },
);

test('a valid permit preselects no reason', () => {
  expect(createSummonsValues({}, 'valid').reasons).toEqual([]);
});

test.each([
  [
    { ownerName: 'Jean Kouassi', developerName: 'Horizon Homes' },
    'Jean Kouassi',
  ],
  [{ developerName: 'Horizon Homes' }, 'Horizon Homes'],
  [{}, ''],
])('the recipient for %j is %j', (property, expected) => {
  expect(createSummonsValues(property, 'none').recipientName).toBe(expected);
});

test.each([
  ['warning', CONTROL_PERMISSIONS, 'notice'],
  ['notice', CONTROL_PERMISSIONS, 'notice'],
  ['notice', SWORN_PERMISSIONS, 'stoppage'],
  ['stoppage', SWORN_PERMISSIONS, 'stoppage'],
])('escalating a %s with %j gives a %s', (type, permissions, expected) => {
  expect(createEscalationValues({ type }, permissions).type).toBe(expected);
});

test('an escalation links the summons and keeps its reasons and recipient', () => {
  const summons = {
    id: 'warning',
    type: 'warning',
    reasons: ['setback'],
    reasonText: 'By 2 m',
    recipientName: 'Jean Kouassi',
  };

  expect(createEscalationValues(summons, CONTROL_PERMISSIONS)).toMatchObject({
    escalatedSummonsId: 'warning',
    reasons: ['setback'],
    reasonText: 'By 2 m',
    recipientName: 'Jean Kouassi',
  });
});
