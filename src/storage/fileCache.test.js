import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhoto, createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { listDocumentPhotos } from '../domain/documentPhotos';
import { getCacheDirectory, trimFileCache } from './fileCache';

const DAY_MS = 24 * 60 * 60 * 1000;

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  property = api.addProperty();
  app = await startApp(api, 'control');
});

const hasPhotoFile = photo =>
  app.phone.files.has(app.workspace.getPhotoPath(photo.id));

function evictEverythingAfter(dayCount) {
  app.phone.clockOffsetMs += dayCount * DAY_MS;
  return trimFileCache(app.workspace, 0);
}

test('the oldest files are removed until the rest fit', async () => {
  const { directory, services } = app.workspace;
  for (const name of ['oldest.pdf', 'older.pdf', 'newest.pdf']) {
    await services.files.writeBytes(
      `${getCacheDirectory(directory)}/${name}`,
      new Uint8Array(100),
    );
    app.phone.clockOffsetMs += DAY_MS;
  }

  await trimFileCache(app.workspace, 250);

  const entries = await services.files.list(getCacheDirectory(directory));
  expect(entries.map(entry => entry.name)).toEqual(['older.pdf', 'newest.pdf']);
});

test('a photo that no draft or record uses is removed', async () => {
  const photo = await capturePhoto(app.workspace);

  await evictEverythingAfter(2);

  expect(hasPhotoFile(photo)).toBe(false);
});

test('a photo just taken on an open form stays', async () => {
  const photo = await capturePhoto(app.workspace);

  await evictEverythingAfter(0);

  expect(hasPhotoFile(photo)).toBe(true);
});

test("a draft's photo stays", async () => {
  const photo = await capturePhoto(app.workspace);
  await app.actions.saveDraft(createIssue(property, { photos: [photo] }).draft);

  await evictEverythingAfter(400);

  expect(hasPhotoFile(photo)).toBe(true);
});

test('an unsent photo stays', async () => {
  app.phone.setOnline(false);
  const photo = await capturePhoto(app.workspace);
  await app.actions.issueDocument(createIssue(property, { photos: [photo] }));

  await evictEverythingAfter(400);

  expect(hasPhotoFile(photo)).toBe(true);
});

describe('when photo 7 of 20 fails to upload', () => {
  let documentId;
  let endRefusal;
  let photos;

  async function readStatuses() {
    const document = await app.read('document', documentId);
    const history = await app.read('caseHistory', property.id);
    return {
      isComplete: document.photosComplete,
      unsyncedIds: listDocumentPhotos(document, history)
        .filter(photo => photo.syncStatus !== 'synced')
        .map(photo => photo.id),
    };
  }

  beforeEach(async () => {
    photos = await Promise.all(
      Array.from({ length: 20 }, () => capturePhoto(app.workspace)),
    );
    endRefusal = api.refuse(
      request => request.body?.id === photos[6].id,
      503,
      'unavailable',
    );
    ({ id: documentId } = await app.actions.issueDocument(
      createIssue(property, { photos }),
    ));
    await app.syncNow();
  });

  test('the document is incomplete by that photo alone', async () => {
    expect(await readStatuses()).toEqual({
      isComplete: false,
      unsyncedIds: [photos[6].id],
    });
  });

  test('its file is not evicted', async () => {
    await evictEverythingAfter(400);

    expect(hasPhotoFile(photos[6])).toBe(true);
  });

  test('the upload resumes and completes the document', async () => {
    endRefusal();

    await app.syncNow();

    expect(await readStatuses()).toEqual({ isComplete: true, unsyncedIds: [] });
  });
});
