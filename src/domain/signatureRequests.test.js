import { createId } from './id';
import {
  createSignedReport,
  getRevisionId,
  isAwaitingRevision,
} from './signatureRequests';

const REQUEST = {
  id: createId(),
  propertyId: createId(),
  status: 'returned',
  officer: { id: 'author' },
  snapshot: { address: '18 Acacia Avenue' },
  occurredAt: '2027-01-11T10:14:00Z',
  attendees: '',
  findings: ' A third storey.\n',
  photos: [{ id: 'photo', sha256: 'a', caption: 'North side' }],
};

test('a returned request awaits revision by its author only', () => {
  const actual = ['author', 'other'].map(officerId =>
    isAwaitingRevision(REQUEST, [REQUEST], officerId),
  );

  expect(actual).toEqual([true, false]);
});

test('a returned request that was sent again awaits no revision', () => {
  const requests = [
    REQUEST,
    { ...REQUEST, id: getRevisionId(REQUEST.id), status: 'pending' },
  ];

  expect(isAwaitingRevision(REQUEST, requests, 'author')).toBe(false);
});

test("signing leaves the request's fields exactly as they are", () => {
  const { propertyId, snapshot, occurredAt, attendees, findings, photos } =
    REQUEST;

  const { content } = createSignedReport(REQUEST, {
    id: 'report',
    signatureUrl: 'data:',
  });

  expect(content).toEqual({
    id: 'report',
    type: 'report',
    signatureRequestId: REQUEST.id,
    signatureUrl: 'data:',
    ...{ propertyId, snapshot, occurredAt, attendees, findings, photos },
  });
});
