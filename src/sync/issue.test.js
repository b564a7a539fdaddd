import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhoto, createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';

const PROVISIONAL_NUMBER = /^PROV-[0-9A-HJKMNP-TV-Z]{4}-[0-9A-HJKMNP-TV-Z]{4}$/;

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  property = api.addProperty();
  app = await startApp(api, 'sworn');
});

test('online, issue resolves with the final number', async () => {
  const actual = await app.actions.issueDocument(createIssue(property));

  expect(actual).toMatchObject({
    number: expect.stringMatching(/^WRN-\d{4}-00001$/),
    syncStatus: 'synced',
  });
});

test('offline, issue resolves with only a provisional number', async () => {
  app.phone.setOnline(false);

  const actual = await app.actions.issueDocument(createIssue(property));

  expect(actual.number).toBeUndefined();
  expect(actual).toMatchObject({
    provisionalNumber: expect.stringMatching(PROVISIONAL_NUMBER),
    syncStatus: 'pending',
  });
});

test('on a slow network, issue stops waiting and the number follows', async () => {
  api.latencyMs = 15000;

  const issued = await app.actions.issueDocument(createIssue(property));
  api.latencyMs = 0;
  await app.restart();
  await app.waitForSync();

  expect(issued.number).toBeUndefined();
  expect(await app.read('document', issued.id)).toMatchObject({
    number: expect.stringMatching(/^WRN-/),
    provisionalNumber: issued.provisionalNumber,
  });
});

test('tapping Issue twice issues one document', async () => {
  const issue = createIssue(property, {
    photos: [await capturePhoto(app.workspace)],
  });

  const [first, second] = await Promise.all([
    app.actions.issueDocument(issue),
    app.actions.issueDocument(issue),
  ]);
  await app.waitForSync();

  expect(second.provisionalNumber).toBe(first.provisionalNumber);
  expect(api.store.list('document')).toHaveLength(1);
  expect(api.store.list('photo')).toHaveLength(1);
});

test('issue removes the draft', async () => {
  const issue = createIssue(property);
  await app.actions.saveDraft(issue.draft);

  await app.actions.issueDocument(issue);
  await app.restart();

  expect(app.state.drafts).toEqual([]);
});

test('an autosave after the issue does not bring the draft back', async () => {
  const issue = createIssue(property);
  await app.actions.issueDocument(issue);

  await app.actions.saveDraft(issue.draft);

  expect(app.state.drafts).toEqual([]);
});

test('NUL and lone surrogates do not reach the server', async () => {
  await app.actions.issueDocument(
    createIssue(property, { recipientName: 'Zo\0é \uD83D😀' }),
  );

  expect(api.store.list('document')[0].recipientName).toBe('Zoé 😀');
});

test('a number does not wait for a photo upload', async () => {
  let finishUpload;
  const uploadGate = new Promise(resolve => (finishUpload = resolve));
  app.phone.interceptRequest = async (request, send) => {
    if (request.url.endsWith('/photos')) {
      await uploadGate;
    }
    return send(request);
  };
  await app.actions.issueDocument(
    createIssue(property, { photos: [await capturePhoto(app.workspace)] }),
  );

  const actual = await app.actions.issueDocument(createIssue(property));
  finishUpload();

  expect(actual.number).toMatch(/-00002$/);
});

describe('the context of an action', () => {
  const position = { lat: 43.3, lon: 5.37, accuracyMeters: 12 };

  async function issueAndGetContext() {
    await app.actions.issueDocument(createIssue(property));
    return api.store.list('document')[0].context;
  }

  test('has the device and the recent position', async () => {
    app.phone.emitPosition({ ...position, timestamp: Date.now() });

    expect(await issueAndGetContext()).toEqual({
      position,
      device: app.phone.device,
    });
  });

  test('has no position when no fix ever arrives', async () => {
    expect(await issueAndGetContext()).toEqual({ device: app.phone.device });
  });

  test.each([
    ['old', { timestamp: Date.now() - 121000 }],
    ['coarse', { accuracyMeters: 101 }],
  ])('has no position when the fix is too %s', async (_name, defect) => {
    app.phone.emitPosition({ ...position, timestamp: Date.now(), ...defect });

    expect(await issueAndGetContext()).toEqual({ device: app.phone.device });
  });
});
