import { createHash } from 'node:crypto';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { loadGraphics } from '../../test/fakes/graphics';
import { createJpeg, inspectImage } from '../../test/fixtures/images';
import { createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { importCameraPhoto, importGalleryPhoto } from './importPhoto';

const SOURCE_URI = 'file:///cache/capture.jpg';
const TIME_ZONE = 'Europe/Paris';
const FIX = { lat: 43.3012, lon: 5.3745, accuracyMeters: 8 };

let api;
let app;
let graphics;
let property;

beforeEach(async () => {
  graphics = await loadGraphics();
  api = createFakeApi();
  property = api.addProperty();
  app = await startApp(api, 'control');
});

function importFixture(importPhoto, bytes = createJpeg(graphics)) {
  const { workspace } = app;
  app.phone.externalFiles.set(SOURCE_URI, bytes);
  return importPhoto(
    { ...workspace, services: { ...workspace.services, graphics } },
    SOURCE_URI,
    TIME_ZONE,
  );
}

function emitFix({ ageMs = 0, ...fields } = {}) {
  app.phone.emitPosition({ ...FIX, timestamp: Date.now() - ageMs, ...fields });
}

const readStoredBytes = photo =>
  app.phone.files.get(app.workspace.getPhotoPath(photo.id)).bytes;

const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

describe('a camera photo', () => {
  test('has the hash of its stored file', async () => {
    const photo = await importFixture(importCameraPhoto);

    expect(photo.sha256).toBe(hashBytes(readStoredBytes(photo)));
  });

  test('records a recent, accurate position', async () => {
    emitFix({ ageMs: 60000, accuracyMeters: 100 });

    const actual = await importFixture(importCameraPhoto);

    expect(actual).toMatchObject({
      source: 'camera',
      lat: FIX.lat,
      lon: FIX.lon,
    });
  });

  test.each([
    ['is two minutes old', () => emitFix({ ageMs: 120000 })],
    ['is coarser than 100 m', () => emitFix({ accuracyMeters: 101 })],
    ['never arrives', () => {}],
  ])('has a time but no position when the fix %s', async (_, arrangeFix) => {
    arrangeFix();

    const { takenAt, lat, lon } = await importFixture(importCameraPhoto);

    expect({ takenAt, lat, lon }).toEqual({ takenAt: expect.any(String) });
  });
});

describe('a gallery photo', () => {
  test('keeps its own time and position', async () => {
    emitFix();
    const bytes = createJpeg(graphics, {
      localTime: '2026:07:25 16:34:23',
      lat: 50.25,
      lon: 14.75,
    });

    const actual = await importFixture(importGalleryPhoto, bytes);

    expect(actual).toMatchObject({
      source: 'gallery',
      takenAt: '2026-07-25T14:34:23.000Z',
      lat: 50.25,
      lon: 14.75,
    });
  });

  test('without EXIF data is not stamped with the current time or position', async () => {
    emitFix();

    const photo = await importFixture(
      importGalleryPhoto,
      createJpeg(graphics, { width: 600, height: 400 }),
    );

    const { takenAt, lat, lon } = photo;
    const cornerColor = inspectImage(graphics, readStoredBytes(photo)).getColor(
      0.003,
      0.997,
    );
    expect({ takenAt, lat, lon, cornerColor }).toEqual({ cornerColor: 'blue' });
  });

  test('that is not an image is refused and leaves no file', async () => {
    const expected = [...app.phone.files.keys()];

    const result = importFixture(
      importGalleryPhoto,
      new TextEncoder().encode('not an image'),
    );

    await expect(result).rejects.toMatchObject({ code: 'unreadable_image' });
    expect([...app.phone.files.keys()]).toEqual(expected);
  });
});

test('a full disk rejects with disk_full', async () => {
  app.phone.isDiskFull = () => true;

  await expect(importFixture(importCameraPhoto)).rejects.toMatchObject({
    code: 'disk_full',
  });
});

test('photos upload after the app directory moves and the system cache is cleared', async () => {
  app.phone.setOnline(false);
  const photos = [
    await importFixture(importCameraPhoto),
    await importFixture(importGalleryPhoto),
  ];
  const { id } = await app.actions.issueDocument(
    createIssue(property, { photos }),
  );

  await app.kill();
  app.phone.rootDirectory = '/app/after-update/documents';
  app.phone.externalFiles.clear();
  app.phone.setOnline(true);
  await app.start();
  await app.waitForSync();

  expect(api.store.find('document', id).photosComplete).toBe(true);
});

test('a kill at any step of a capture keeps the draft and each confirmed photo', async () => {
  const { draft } = createIssue(property, {
    photos: [await importFixture(importCameraPhoto)],
  });
  await app.actions.saveDraft(draft);

  async function captureUntilKilled(operationLimit) {
    let operationCount = 0;
    app.phone.onOperation = () => {
      if (++operationCount === operationLimit) {
        app.phone.killProcess();
      }
    };
    try {
      const photo = await importFixture(importCameraPhoto);
      await app.actions.saveDraft({
        ...draft,
        photos: [...draft.photos, photo],
      });
      return true;
    } catch {
      return false;
    } finally {
      app.phone.onOperation = () => {};
      await app.restart();
      await app.waitForSync();
    }
  }

  let isConfirmed = false;
  for (let operationLimit = 1; !isConfirmed; operationLimit++) {
    isConfirmed = await captureUntilKilled(operationLimit);

    const [{ photos }] = app.state.drafts;
    expect(photos[0]).toEqual(draft.photos[0]);
    expect(photos.length).toBeGreaterThanOrEqual(isConfirmed ? 2 : 1);
    expect(photos.map(photo => hashBytes(readStoredBytes(photo)))).toEqual(
      photos.map(photo => photo.sha256),
    );
  }
});
