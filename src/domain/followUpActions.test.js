import {
  canCorrectDocument,
  canLiftSummons,
  getNextStepType,
  listFollowUpTypes,
} from './followUpActions';

const CONTROL = ['issueSummons'];
const SWORN = ['issueSummons', 'issueStoppage', 'amendSummons'];
const SUPERVISOR = ['amendSummons', 'supervise'];

test.each([
  ['warning', 'overdue', CONTROL, 'notice'],
  ['warning', 'open', CONTROL, undefined],
  ['notice', 'overdue', CONTROL, undefined],
  ['notice', 'overdue', SWORN, 'stoppage'],
  ['stoppage', 'overdue', SWORN, undefined],
])(
  'a %s that is %s, with %j, leads to %s',
  (type, followUpStatus, permissions, expected) => {
    expect(getNextStepType({ type, followUpStatus }, permissions)).toBe(
      expected,
    );
  },
);

test.each([
  [CONTROL, ['complied', 'referred']],
  [SWORN, ['complied', 'referred', 'extended', 'withdrawn']],
  [SUPERVISOR, ['extended', 'withdrawn']],
])('on an open summons, %j can record %j', (permissions, expected) => {
  const summons = { type: 'warning', followUpStatus: 'open' };

  expect(listFollowUpTypes(summons, permissions)).toEqual(expected);
});

test('a closed summons takes no further outcome', () => {
  const summons = { type: 'warning', followUpStatus: 'complied' };

  expect(listFollowUpTypes(summons, SWORN)).toEqual([]);
});

test('an order that was complied with still needs lifting', () => {
  const order = { type: 'stoppage', followUpStatus: 'complied' };

  expect(canLiftSummons(order, SWORN)).toBe(true);
});

test.each([
  [{ type: 'warning', followUpStatus: 'escalated' }, CONTROL, true],
  [{ type: 'warning', followUpStatus: 'withdrawn' }, CONTROL, false],
  [{ type: 'stoppage', followUpStatus: 'open' }, CONTROL, false],
  [{ type: 'stoppage', followUpStatus: 'lifted' }, SWORN, false],
  [{ type: 'lifting', correctedById: 'correction' }, SWORN, false],
])('%j can be corrected with %j: %s', (document, permissions, expected) => {
  expect(canCorrectDocument(document, permissions)).toBe(expected);
});
