import { assessPermits } from './permitVerdict';

const TODAY = '2027-01-11';

function createPermit(id, fields) {
  return {
    id,
    status: 'granted',
    issuedOn: '2026-03-18',
    expiresOn: '2029-03-18',
    ...fields,
  };
}

const UNDATED_PENDING = { id: 'pending', status: 'pending' };

test.each([
  ['no permit', [], 'none'],
  [
    'a revoked permit that has also expired',
    [createPermit('a', { status: 'revoked', expiresOn: '2026-12-31' })],
    'revoked',
  ],
  [
    'a suspended permit',
    [createPermit('a', { status: 'suspended' })],
    'suspended',
  ],
  [
    'a permit that expired yesterday',
    [createPermit('a', { expiresOn: '2027-01-10' })],
    'expired',
  ],
  [
    'a permit on its last day',
    [createPermit('a', { expiresOn: TODAY })],
    'valid',
  ],
  ['a pending permit with no dates', [UNDATED_PENDING], 'pending'],
  [
    'a pending permit past its expiry',
    [createPermit('a', { status: 'pending', expiresOn: '2027-01-10' })],
    'expired',
  ],
  [
    'a revocation after a grant',
    [
      createPermit('a'),
      createPermit('b', { status: 'revoked', issuedOn: '2026-06-01' }),
    ],
    'revoked',
  ],
])('the verdict of %s', (_name, permits, expected) => {
  expect(assessPermits({ permits }, TODAY).verdict).toBe(expected);
});

test('a pending permit beside an expired one is a renewal, and does not govern', () => {
  const expired = createPermit('a', { expiresOn: '2027-01-10' });

  const actual = assessPermits({ permits: [UNDATED_PENDING, expired] }, TODAY);

  expect(actual).toMatchObject({
    verdict: 'expired',
    permit: expired,
    pendingRenewal: UNDATED_PENDING,
  });
});

test.each([
  [351, 350, true],
  [350, 350, false],
  [351, undefined, false],
  [undefined, 350, false],
])(
  'a surface of %s against an authorised %s is over: %s',
  (surfaceM2, authorisedSurfaceM2, expected) => {
    const property = {
      surfaceM2,
      permits: [createPermit('a', { authorisedSurfaceM2 })],
    };

    expect(assessPermits(property, TODAY).isOverSurface).toBe(expected);
  },
);
