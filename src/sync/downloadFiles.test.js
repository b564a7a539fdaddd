import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhoto } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { createId } from '../domain/id';
import { loadPdfFile, loadPhotoFile } from './downloadFiles';

let api;
let app;

beforeEach(async () => {
  api = createFakeApi();
  app = await startApp(api, 'control');
});

describe('loadPdfFile', () => {
  const incompleteDocument = {
    id: createId(),
    number: 'WRN-2027-00001',
    photosComplete: false,
  };
  const completeDocument = { ...incompleteDocument, photosComplete: true };

  function servePdf(text, contentType = 'application/pdf') {
    app.phone.interceptRequest = (request, send) =>
      request.url.endsWith('/pdf')
        ? new Response(text, { headers: { 'Content-Type': contentType } })
        : send(request);
  }

  async function readPdf(document) {
    return app.workspace.services.files.readText(
      await loadPdfFile(app.workspace, document),
    );
  }

  test('downloads a final PDF once', async () => {
    servePdf('first');
    await readPdf(completeDocument);
    servePdf('second');

    expect(await readPdf(completeDocument)).toBe('first');
  });

  test('online, downloads an incomplete PDF again each time', async () => {
    servePdf('one photo');
    await readPdf(incompleteDocument);
    servePdf('two photos');

    expect(await readPdf(incompleteDocument)).toBe('two photos');
  });

  test('replaces an incomplete PDF with the final one', async () => {
    servePdf('one photo');
    await readPdf(incompleteDocument);
    servePdf('final');

    expect(await readPdf(completeDocument)).toBe('final');
  });

  test('online, fails rather than return a cached incomplete PDF', async () => {
    servePdf('one photo');
    await readPdf(incompleteDocument);
    servePdf('<html>Sign in to the Wi-Fi</html>', 'text/html');

    await expect(readPdf(completeDocument)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });

  test.each([
    ['final', completeDocument],
    ['incomplete', incompleteDocument],
  ])('offline, returns the cached %s PDF', async (text, document) => {
    servePdf(text);
    await readPdf(document);
    app.phone.setOnline(false);

    expect(await readPdf(document)).toBe(text);
  });

  test('offline, fails when nothing is cached', async () => {
    app.phone.setOnline(false);

    await expect(readPdf(completeDocument)).rejects.toMatchObject({
      code: 'network_unreachable',
    });
  });
});

describe('loadPhotoFile', () => {
  let photo;
  let otherApp;

  beforeEach(async () => {
    const property = api.addProperty();
    photo = await capturePhoto(app.workspace);
    await app.actions.addPhoto({
      ...photo,
      propertyId: property.id,
      ownerType: 'property',
    });
    await app.waitForSync();
    otherApp = await startApp(api, 'sworn');
  });

  test("downloads another officer's photo unchanged", async () => {
    const path = await loadPhotoFile(otherApp.workspace, photo.id);

    expect(await otherApp.workspace.services.files.hash(path)).toBe(
      photo.sha256,
    );
  });

  test('returns a downloaded photo offline', async () => {
    const expected = await loadPhotoFile(otherApp.workspace, photo.id);
    otherApp.phone.setOnline(false);

    expect(await loadPhotoFile(otherApp.workspace, photo.id)).toBe(expected);
  });
});
