import { expect, test } from '../harness';
import {
  createGalleryFile,
  createMissingPhoto,
  finalizeForm,
  getCaseHistory,
  issueOnServer,
  openDocument,
  openForm,
  takePhoto,
  openTab,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty({ assignedTo: ['supervisor'] });
});

const listPhotos = async server =>
  (await getCaseHistory(server, property)).photos;

test('a photo taken offline reaches the server with its summons, caption and position', async ({
  app,
  server,
}) => {
  await app.signIn('control');
  await app.setDevice({ isAirplaneMode: true });
  await openForm(app, property, 'newSummons');
  await app.press('Add photo');
  await takePhoto(app, 'North side');
  await finalizeForm(app);
  await expect(app.getText(/^Issued as PROV-/)).toBeVisible();

  await app.setDevice({ isAirplaneMode: false });

  await expect
    .poll(() => getCaseHistory(server, property))
    .toMatchObject({
      documents: [{ photosComplete: true }],
      photos: [
        {
          ownerType: 'summons',
          source: 'camera',
          caption: 'North side',
          lat: 43.3,
          lon: 5.37,
        },
      ],
    });
});

test('a photo taken with location denied has no coordinates', async ({
  app,
  server,
}) => {
  await app.setDevice({ locationPermission: 'denied' });
  await app.signIn('control');
  await app.openProperty(property.address);

  await app.press('Add photo');
  await takePhoto(app);

  await expect.poll(() => listPhotos(server)).toHaveLength(1);
  expect((await listPhotos(server))[0]).not.toHaveProperty('lat');
});

test('a form takes no more than 20 photos', async ({ app }) => {
  const file = await createGalleryFile();
  await app.signIn('control');
  await openForm(app, property, 'newSummons');

  await app.chooseFiles(() => app.press('Gallery'), Array(21).fill(file));

  await expect(app.getText('20 photos is the limit')).toBeVisible();
  await expect(app.getButton(/^Photo \d+$/)).toHaveCount(20);
  await expect(app.getButton('Add photo')).toHaveCount(0);
});

test('an unreadable gallery file is reported, and the others are added', async ({
  app,
}) => {
  const file = await createGalleryFile();
  await app.signIn('control');
  await openForm(app, property, 'newSummons');

  await app.chooseFiles(
    () => app.press('Gallery'),
    [file, { ...file, buffer: Buffer.from('not an image') }, file],
  );

  await expect(app.getSheet()).toContainText('The file is not a picture');
  await app.pressInSheet('Close');
  await expect(app.getButton(/^Photo \d+$/)).toHaveCount(2);
});

test('a double tap in the viewer zooms in', async ({ app, page }) => {
  await app.signIn('control');
  await app.openProperty(property.address);
  await app.press('Add photo');
  await takePhoto(app);
  await app.pressRow('Photo 1');
  const image = page.getByRole('img', { name: 'Photo 1' }).first();
  const getWidth = async () => (await image.boundingBox()).width;
  await expect.poll(getWidth).toBe(page.viewportSize().width);

  await page.mouse.dblclick(195, 400, { delay: 20 });

  await expect.poll(getWidth).toBeGreaterThan(2 * page.viewportSize().width);
});

test('the signed paper is appended to an issued document', async ({
  app,
  server,
}) => {
  const report = await issueOnServer(server, 'sworn', property, {
    type: 'report',
  });
  await app.signIn('sworn');
  await openDocument(app, report);
  await openTab(app, 'details');

  await app.press('Add the signed paper');
  await takePhoto(app);

  await expect
    .poll(() => listPhotos(server))
    .toMatchObject([{ ownerId: report.id, signedPaper: true }]);
});

test('declaring a missing photo lost completes the document', async ({
  app,
  server,
}) => {
  const summons = await issueOnServer(server, 'control', property, {
    photos: [createMissingPhoto()],
  });
  await app.signIn('supervisor');
  await openDocument(app, summons);
  await app.pressRow('Incomplete: 1 photo not received yet');

  await app.press('Declare lost, Photo 1');
  await app.pressInSheet('Declare it lost');

  await expect(app.getButton('Photo 1, Declared lost')).toBeVisible();
  await expect
    .poll(() => getCaseHistory(server, property))
    .toMatchObject({ documents: [{ photosComplete: true }] });
});
