import { expect, test } from '../harness';
import {
  createGalleryFile,
  openForm,
  takePhoto,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ app, server }) => {
  property = await server.createProperty({ address: '18 Acacia Avenue' });
  await app.signIn('control');
});

test('camera, strip and viewer', async ({ app, capture }) => {
  const { t } = app;
  await app.openProperty(property.address);
  await app.press(t('property:actions.addPhoto'));
  await capture('photo/camera');
  await app.press(t('photo:camera.shutter'));
  await app.fill(t('photo:caption'), 'North side, from the road');
  await capture('photo/review');
  await app.press(t('photo:review.useAndContinue'));
  await app.press(t('photo:camera.turnTorchOn'));
  await app.setDevice({ isDiskFull: true });
  await app.press(t('photo:camera.shutter'));
  await expect(app.getText(t('photo:failure.disk_full'))).toBeVisible();
  await capture('photo/camera-failure');
  await app.setDevice({ isDiskFull: false, isAirplaneMode: true });
  await takePhoto(app);
  await capture('photo/strip');
  await expect(app.getText(t('photo:added'))).toBeHidden();
  await app.pressRow('North side');
  await capture('photo/viewer');
});

test('camera without location', async ({ app, capture }) => {
  await app.setDevice({ locationPermission: 'denied' });
  await app.start();
  await app.openProperty(property.address);
  await app.press(app.t('property:actions.addPhoto'));
  await capture('photo/camera-no-position');
});

test('photo field', async ({ app, capture }) => {
  const { t } = app;
  await openForm(app, property, 'newSummons');
  await app.getButton(t('photo:field.gallery')).scrollIntoViewIfNeeded();
  await capture('photo/field-empty');
  for (const caption of [
    'North side, from the road',
    'Crane',
    '',
    'Site entrance',
  ]) {
    await app.press(t('photo:add'));
    await takePhoto(app, caption);
  }
  await app.setDevice({ cameraPermission: 'blocked' });
  await app.getText(t('photo:field.hint')).scrollIntoViewIfNeeded();
  await capture('photo/field');
  await app.pressRow('Crane');
  await capture('photo/edit');
  await app.pressInSheet(t('actions.done'));
  const unreadableFile = {
    ...(await createGalleryFile()),
    buffer: Buffer.from('not an image'),
  };
  await app.chooseFiles(() => app.press(t('photo:add')), unreadableFile);
  await expect(app.getSheet()).toBeVisible();
  await capture('photo/unreadable');
});
