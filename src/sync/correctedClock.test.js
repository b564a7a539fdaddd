import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { createCorrectedClock } from './correctedClock';

const DAY_MS = 86400000;

/** The server and the phone both read `time`; `advanceTime` moves both. */
async function startAt(time) {
  let offsetMs = Date.parse(time) - Date.now();
  const api = createFakeApi({ clock: { now: () => Date.now() + offsetMs } });
  const property = api.addProperty();
  const app = await startApp(api);
  app.phone.clockOffsetMs = offsetMs;
  await app.signIn('control');
  await app.waitForSync();

  function advanceTime(durationMs) {
    offsetMs += durationMs;
    app.phone.clockOffsetMs += durationMs;
  }
  return { api, app, property, advanceTime };
}

test('a phone that is days off issues with the server time, also offline after a restart', async () => {
  const { app, property } = await startAt('2027-01-11T10:00:00Z');
  app.phone.clockOffsetMs -= 3 * DAY_MS;
  await app.syncNow();
  app.phone.setOnline(false);
  await app.restart();

  const actual = await app.actions.issueDocument(createIssue(property));

  expect(actual.issuedAt).toMatch(/^2027-01-11T(09:59|10:00)/);
  expect(actual.dueOn).toBe('2027-01-26');
  expect(app.state.account.today).toBe('2027-01-11');
});

test("the send-time header carries the phone's own clock, so the server sees the skew", async () => {
  const { app, property } = await startAt('2027-01-11T10:00:00Z');
  app.phone.clockOffsetMs += 2 * DAY_MS;
  await app.syncNow();

  const actual = await app.actions.issueDocument(createIssue(property));

  expect(actual.flags).toEqual(['clockSkew']);
});

test('an issue on 31 December that syncs in January keeps its dates and takes a number of the new year', async () => {
  const { app, property, advanceTime } = await startAt('2026-12-31T22:30:00Z');
  app.phone.setOnline(false);
  const { id } = await app.actions.issueDocument(createIssue(property));

  advanceTime(2 * DAY_MS);
  app.phone.setOnline(true);
  await app.waitForSync();

  expect(await app.read('document', id)).toMatchObject({
    number: 'WRN-2027-00001',
    issuedAt: expect.stringMatching(/^2026-12-31/),
    dueOn: '2027-01-15',
    flags: [],
  });
});

test.each([
  ['the start of summer time', '2027-03-20T22:30:00Z', '2027-04-04'],
  ['the end of summer time', '2027-10-20T22:30:00Z', '2027-11-05'],
])(
  'a deadline across %s counts calendar days in the organisation time zone',
  async (_name, time, expected) => {
    const { app, property } = await startAt(time);

    const { dueOn } = await app.actions.issueDocument(createIssue(property));

    expect(dueOn).toBe(expected);
  },
);

test.each([
  ['a slow reply', { serverTime: 900000, sentAt: 40000 }],
  ['a reply across a clock change', { serverTime: 900000, sentAt: 80000 }],
  ['a reply with no Date header', { serverTime: NaN, sentAt: 50000 }],
  [
    'a difference within the precision of the header',
    { serverTime: 49000, sentAt: 50000 },
  ],
])('%s does not move the clock', (_name, sample) => {
  const clock = createCorrectedClock({ now: () => 50000 }, 0);

  clock.addSample(sample);

  expect(clock.now()).toBe(50000);
});
