import cases from '../../server/testdata/follow_up_cases.json';
import { deriveDocumentStatuses, isStoppageInForce } from './followUp';

const LINK_MEMBERS = {
  corrected: 'correctedDocumentId',
  lifted: 'liftedSummonsId',
  escalated: 'escalatedSummonsId',
};

// The server's tests read the same cases.
test.each(cases)(
  '$name',
  ({ dueOn, today, outcomes, extensions, expected }) => {
    const stoppage = { id: 'order', type: 'stoppage', dueOn };
    const documents = outcomes
      .filter(outcome => LINK_MEMBERS[outcome])
      .map(outcome => ({ id: outcome, [LINK_MEMBERS[outcome]]: 'order' }));
    const events = [
      ...outcomes
        .filter(outcome => !LINK_MEMBERS[outcome])
        .map(type => ({ type, documentId: 'order' })),
      ...extensions.map(extension => ({
        type: 'extended',
        documentId: 'order',
        dueOn: extension,
      })),
    ];

    const [actual] = deriveDocumentStatuses(
      [stoppage, ...documents],
      events,
      today,
    );

    expect({ ...actual, isInForce: isStoppageInForce(actual) }).toMatchObject(
      expected,
    );
  },
);

test("the server's outcome holds when its record is not on the phone", () => {
  const summons = {
    id: 'a',
    type: 'warning',
    dueOn: '2027-01-26',
    followUpStatus: 'withdrawn',
  };

  const [actual] = deriveDocumentStatuses(
    [summons],
    [{ type: 'complied', documentId: 'a' }],
    '2027-02-01',
  );

  expect(actual.followUpStatus).toBe('withdrawn');
});

test('a refused event changes no status', () => {
  const summons = { id: 'a', type: 'warning', dueOn: '2027-01-26' };

  const [actual] = deriveDocumentStatuses(
    [summons],
    [{ type: 'complied', documentId: 'a', syncStatus: 'failed' }],
    '2027-01-20',
  );

  expect(actual.followUpStatus).toBe('open');
});
