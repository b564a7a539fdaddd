import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhotos, createIssue } from '../../test/fixtures/records';
import { limitToPath } from '../../test/support/networkFaults';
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

test('when photo 7 of 20 fails, the document is incomplete and only that photo is sent again', async () => {
  const photos = await capturePhotos(app.workspace, 20);
  const endRefusal = api.refuse(
    ({ body }) => body?.id === photos[6].id,
    500,
    'internal_error',
  );
  const { id } = await issueDocument({ photos });
  const incomplete = await app.read('document', id);

  endRefusal();
  await app.syncNow();

  expect(incomplete.photosComplete).toBe(false);
  expect((await app.read('document', id)).photosComplete).toBe(true);
  expect(
    listRequests('POST /photos')
      .slice(20)
      .map(({ body }) => body.id),
  ).toEqual([photos[6].id]);
});

test('a reply with another hash does not count as an upload', async () => {
  const [photo] = await capturePhotos(app.workspace, 1);
  app.phone.interceptRequest = limitToPath('/photos', async () =>
    Response.json({ id: photo.id, sha256: '0'.repeat(64) }),
  );

  await issueDocument({ photos: [photo] });

  expect((await readOutboxStates(app))[photo.id]).toBe('waiting');
});

test('the photos of drafts and of the outbox are retained', async () => {
  app.phone.setOnline(false);
  const [draftPhoto, queuedPhoto] = await capturePhotos(app.workspace, 3);
  await app.actions.saveDraft(
    createIssue(property, { photos: [draftPhoto] }).draft,
  );
  await issueDocument({ photos: [queuedPhoto] });

  expect(await app.workspace.listRetainedPhotoIds()).toEqual(
    new Set([draftPhoto.id, queuedPhoto.id]),
  );
});

test('photos upload after the app directory has moved and its cache is cleared', async () => {
  app.phone.setOnline(false);
  const photos = await capturePhotos(app.workspace, 2);
  await issueDocument({ photos });

  await app.kill();
  app.phone.rootDirectory = '/moved/documents';
  app.phone.externalFiles.clear();
  app.phone.setOnline(true);
  await app.start();
  await app.waitForSync();

  expect(api.store.list('photo').map(photo => photo.sha256)).toEqual(
    photos.map(photo => photo.sha256),
  );
});

test('declaring a missing photo lost completes its document', async () => {
  const [photo] = await capturePhotos(app.workspace, 1);
  app.phone.files.delete(app.workspace.getPhotoPath(photo.id));
  const { id } = await issueDocument({ photos: [photo] });

  await app.actions.recordPhotoLoss({
    propertyId: property.id,
    documentId: id,
    photoId: photo.id,
  });
  await app.waitForSync();

  expect((await app.read('document', id)).photosComplete).toBe(true);
  expect(await app.read('outboxCounts')).toEqual({
    unsentCount: 0,
    failedCount: 0,
  });
});
