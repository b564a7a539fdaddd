import { expect, test } from '../harness';
import { createGalleryFile, getCaseHistory } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('with the camera denied, Add photo opens the gallery', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  await app.setDevice({ cameraPermission: 'denied' });
  await app.signIn('control');
  await app.openProperty(property.address);

  await app.chooseFiles(
    () => app.press('Add photo'),
    await createGalleryFile(),
  );
  await app.press('Use photo');

  await expect
    .poll(async () => (await getCaseHistory(server, property)).photos)
    .toMatchObject([{ source: 'gallery', ownerType: 'property' }]);
});
