import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import {
  capturePhotos,
  createIssue,
  createSiteInput,
} from '../../test/fixtures/records';
import {
  answerWithHtml,
  limitToPath,
  loseReply,
  passThrough,
} from '../../test/support/networkFaults';
import { readOutboxStates } from '../../test/support/outbox';
import { startApp } from '../../test/support/startApp';
import { waitUntil } from '../../test/support/waitUntil';

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  api.isHubEnabled = false;
  property = api.addProperty();
  app = await startApp(api, 'control');
});

afterEach(() => jest.useRealTimers());

const listRequests = route =>
  api.requests.filter(request => request.route === route);

async function issueDocument(options) {
  const document = await app.actions.issueDocument(
    createIssue(property, options),
  );
  await app.waitForSync();
  return document;
}

test('ten lost replies give one document, one number and one audit entry', async () => {
  app.phone.interceptRequest = limitToPath('/summonses', loseReply);
  const { id } = await issueDocument();
  for (let retryCount = 1; retryCount < 10; retryCount++) {
    await app.syncNow();
  }

  app.phone.interceptRequest = passThrough;
  await app.syncNow();

  expect(listRequests('POST /summonses')).toHaveLength(11);
  expect(api.store.list('document')).toMatchObject([
    { id, number: expect.stringMatching(/-00001$/) },
  ]);
  expect(api.store.data.auditEntries).toHaveLength(1);
  expect(await readOutboxStates(app)).toEqual({ [id]: 'synced' });
});

test('an app that starts offline sends its outbox when the network returns, with no tap', async () => {
  app.phone.setOnline(false);
  await app.restart();
  const { id } = await issueDocument();

  app.phone.setOnline(true);

  await waitUntil(async () => (await app.read('document', id)).number);
  expect(api.store.list('document')).toMatchObject([{ id }]);
});

test('returning to the foreground ends a backoff', async () => {
  api.setOffline(true);
  const { id } = await issueDocument();
  app.phone.setActive(false);
  api.setOffline(false);

  app.phone.setActive(true);
  await app.waitForSync();

  expect(await readOutboxStates(app)).toEqual({ [id]: 'synced' });
});

test.each([429, 500, 503])(
  'status %i is retried without limit, at growing intervals',
  async status => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    const endRefusal = api.refuse(
      ({ route }) => route === 'POST /summonses',
      status,
      'internal_error',
    );
    const { id } = await issueDocument();
    const delaysMs = [];

    for (let retryCount = 0; retryCount < 10; retryCount++) {
      delaysMs.push(app.state.outbox[id].retryAt - Date.now());
      jest.advanceTimersByTime(delaysMs.at(-1));
      await app.waitForSync();
    }
    endRefusal();
    jest.advanceTimersByTime(300000);
    await app.waitForSync();

    expect(delaysMs[0]).toBeLessThanOrEqual(2000);
    expect(delaysMs[9]).toBeGreaterThanOrEqual(150000);
    expect(await readOutboxStates(app)).toEqual({ [id]: 'synced' });
  },
);

test.each([403, 409, 422])(
  'status %i fails the item with the problem, and is not retried',
  async status => {
    api.refuse(({ route }) => route === 'POST /summonses', status, 'some_code');

    const document = await issueDocument();
    await app.syncNow();

    expect(document).toMatchObject({
      syncStatus: 'failed',
      syncProblem: { status, code: 'some_code' },
    });
    expect(listRequests('POST /summonses')).toHaveLength(1);
  },
);

test('a missing file and a refusal stay visible while the other items sync', async () => {
  app.phone.setOnline(false);
  const [lostPhoto, photo] = await capturePhotos(app.workspace, 2);
  const refused = await issueDocument();
  const accepted = await issueDocument({ photos: [lostPhoto, photo] });
  app.phone.files.delete(app.workspace.getPhotoPath(lostPhoto.id));
  api.refuse(({ body }) => body?.id === refused.id, 422, 'invalid_fields');

  app.phone.setOnline(true);
  await app.waitForSync();
  await app.restart();

  expect(await readOutboxStates(app)).toEqual({
    [refused.id]: 'failed',
    [accepted.id]: 'synced',
    [lostPhoto.id]: 'failed',
    [photo.id]: 'synced',
  });
});

test('an item in backoff does not hold back the next one', async () => {
  const endRefusal = api.refuse(
    ({ body }) => body?.type === 'warning',
    500,
    'internal_error',
  );
  await issueDocument();

  const actual = await issueDocument({ type: 'notice' });
  endRefusal();

  expect(actual.number).toMatch(/^NTC-/);
});

describe.each([
  ['HTML with 200', answerWithHtml(200)],
  ['HTML with 401', answerWithHtml(401)],
  ['HTML with 403', answerWithHtml(403)],
  ['a redirect', async () => Response.redirect('https://portal.invalid/')],
  ['an empty 204', async () => new Response(null, { status: 204 })],
  ['unrelated JSON', async () => Response.json({ status: 'ok' })],
  [
    'an echo of the request',
    async request => new Response(await request.text()),
  ],
])('a captive portal that answers %s', (_name, portal) => {
  test('syncs nothing, fails nothing and signs nobody out', async () => {
    app.phone.interceptRequest = portal;

    const { id } = await issueDocument();

    expect(await readOutboxStates(app)).toEqual({ [id]: 'waiting' });
    expect(app.state.download.problem.code).toBe('unexpected_response');
    expect(app.session.status).toBe('signedIn');
  });
});

describe('dependencies', () => {
  test('a site goes before its document, and a document before its photo and print event', async () => {
    app.phone.setOnline(false);
    const site = await app.actions.reportSite(createSiteInput());
    const document = await app.actions.issueDocument(
      createIssue(site, { photos: await capturePhotos(app.workspace, 1) }),
    );
    await app.actions.recordDocumentEvent({
      propertyId: site.id,
      documentId: document.id,
      type: 'printed',
    });
    const endRefusal = api.refuse(
      ({ route }) => route === 'POST /sites',
      503,
      'not_ready',
    );
    app.phone.setOnline(true);
    await app.waitForSync();

    endRefusal();
    await app.syncNow();

    expect(Object.values(await readOutboxStates(app))).toEqual([
      'synced',
      'synced',
      'synced',
      'synced',
    ]);
  });

  test('the dependants of a failed item show as blocked, and follow it after Retry', async () => {
    const endRefusal = api.refuse(
      ({ route }) => route === 'POST /summonses',
      403,
      'role_forbidden',
    );
    const [photo] = await capturePhotos(app.workspace, 1);
    const { id } = await issueDocument({ photos: [photo] });
    const statesBeforeRetry = await readOutboxStates(app);

    endRefusal();
    await app.actions.retryItem(id);
    await app.waitForSync();

    expect(statesBeforeRetry).toEqual({
      [id]: 'failed',
      [photo.id]: 'blocked',
    });
    expect(await readOutboxStates(app)).toEqual({
      [id]: 'synced',
      [photo.id]: 'synced',
    });
  });
});

test('a synced item is listed for a day', async () => {
  const { id } = await issueDocument();
  app.phone.setOnline(false);

  app.phone.clockOffsetMs = 23 * 3600000;
  const statesWithinDay = await readOutboxStates(app);
  app.phone.clockOffsetMs = 25 * 3600000;

  expect(statesWithinDay).toEqual({ [id]: 'synced' });
  expect(await readOutboxStates(app)).toEqual({});
});
