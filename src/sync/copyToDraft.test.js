import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhotos, createIssue } from '../../test/fixtures/records';
import { readOutboxStates } from '../../test/support/outbox';
import { startApp } from '../../test/support/startApp';

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  api.isHubEnabled = false;
  property = api.addProperty();
  app = await startApp(api, 'control');
});

const listRequests = route =>
  api.requests.filter(request => request.route === route);

async function issueDocument(options) {
  const document = await app.actions.issueDocument(
    createIssue(property, options),
  );
  await app.waitForSync();
  return document;
}

describe('copying a refused document', () => {
  let photo;
  let refused;

  beforeEach(async () => {
    [photo] = await capturePhotos(app.workspace, 1);
    refused = await issueDocument({ type: 'stoppage', photos: [photo] });
  });

  test('gives a draft with its values and photos under new IDs', async () => {
    const draft = await app.actions.copyToDraft(refused.id);

    expect(draft).toMatchObject({
      type: 'stoppage',
      values: { recipientName: 'Jean Kouassi' },
    });
    expect(draft.id).not.toBe(refused.id);
    expect(draft.photos[0].id).not.toBe(photo.id);
    expect(
      await app.workspace.services.files.hash(
        app.workspace.getPhotoPath(draft.photos[0].id),
      ),
    ).toBe(photo.sha256);
  });

  test('ends Retry and keeps the document on the phone', async () => {
    await app.actions.copyToDraft(refused.id);

    await app.actions.retryAll();
    await app.waitForSync();

    expect(listRequests('POST /summonses')).toHaveLength(1);
    expect(await readOutboxStates(app)).toEqual({
      [refused.id]: 'abandoned',
      [photo.id]: 'abandoned',
    });
    expect((await app.read('document', refused.id)).syncStatus).toBe(
      'abandoned',
    );
  });

  test('ends Retry even if the app is killed once the draft is written', async () => {
    app.phone.onOperation = () =>
      app.state.drafts.length > 0 && app.phone.killProcess();
    await expect(app.actions.copyToDraft(refused.id)).rejects.toThrow('killed');
    app.phone.onOperation = () => {};

    await app.restart();

    expect(app.state.drafts).toHaveLength(1);
    expect((await readOutboxStates(app))[refused.id]).toBe('abandoned');
  });

  test('twice gives one draft', async () => {
    await Promise.all([
      app.actions.copyToDraft(refused.id),
      app.actions.copyToDraft(refused.id),
    ]);

    expect(app.state.drafts).toHaveLength(1);
  });

  test('does not discard a later document that refers to it', async () => {
    const correction = await issueDocument({ correctedDocumentId: refused.id });

    await app.actions.copyToDraft(refused.id);
    await app.waitForSync();

    expect((await readOutboxStates(app))[correction.id]).toBe('failed');
  });
});
