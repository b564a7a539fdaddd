import { createTimeline } from './caseTimeline';

function createHistory(members) {
  return {
    documents: [],
    events: [],
    photos: [],
    permitChanges: [],
    ...members,
  };
}

function createPhoto(id, addedAt, fields) {
  return {
    id,
    addedAt,
    ownerType: 'property',
    officer: { id: 'awa' },
    ...fields,
  };
}

test('entries of every kind are ordered newest first', () => {
  const history = createHistory({
    documents: [{ id: 'warning', issuedAt: '2027-01-02T10:00:00Z' }],
    events: [
      { id: 'visit', type: 'visit', occurredAt: '2027-01-04T10:00:00Z' },
    ],
    photos: [createPhoto('photo', '2027-01-01T10:00:00Z')],
    permitChanges: [
      {
        permit: { id: 'permit', revision: 1 },
        changedAt: '2027-01-03T10:00:00Z',
      },
    ],
  });

  const actual = createTimeline(history, 'UTC').map(entry => entry.kind);

  expect(actual).toEqual(['event', 'permitChange', 'document', 'photos']);
});

test("photos are grouped by day in the organisation's time zone", () => {
  const photos = [
    createPhoto('noon', '2027-01-02T11:00:00Z'),
    createPhoto('afterMidnight', '2027-01-01T23:30:00Z'),
    createPhoto('dayBefore', '2027-01-01T22:30:00Z'),
  ];

  const actual = createTimeline(createHistory({ photos }), 'Europe/Paris');

  expect(actual.map(entry => entry.subject.length)).toEqual([2, 1]);
});

test("a document's own photos get no entry", () => {
  const photos = [
    createPhoto('photo', '2027-01-01T10:00:00Z', { ownerType: 'summons' }),
  ];

  expect(createTimeline(createHistory({ photos }), 'UTC')).toEqual([]);
});

test('printing gets no entry', () => {
  const events = [
    { id: 'print', type: 'printed', occurredAt: '2027-01-01T10:00:00Z' },
  ];

  expect(createTimeline(createHistory({ events }), 'UTC')).toEqual([]);
});
