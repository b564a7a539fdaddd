import { expect, getDateFromToday, test } from '../harness';

test.use({ seed: 'logins' });

test('a permit that expired yesterday has the verdict Expired', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  await server.createPermit(property, { expiresOn: getDateFromToday(-1) });
  await app.signIn('control');

  await app.openProperty(property.address);
  await app.press('Verify permit');

  await expect(
    page.getByRole('heading', { name: 'Expired', exact: true }),
  ).toBeVisible();
  await expect(app.getText('This permit ended yesterday')).toBeVisible();
});
