import { expect, test } from '../harness';

test.use({ seed: 'logins' });

test('a property that a supervisor creates appears in the list and on the map', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('supervisor');
  await expect(app.getText('No properties yet')).toBeVisible();

  await app.press('Add property');
  await app.fill('Address', '18 Acacia');
  await app.pressRow('18 Acacia Avenue');
  await app.fill('Parcel reference', 'AB-0412');
  await app.fill('Zone', 'UB');
  await app.fill('Surface', '412,5');
  await app.fill('Progress of works', '65');
  await app.fill('Owner', 'Jean Kouassi');
  await app.fill('Contact phone', '+33 6 39 98 10 00');
  await app.fill('Developer', 'Horizon Homes');
  await app.press('Save');
  await expect(
    app.getText('Parcel AB-0412 · Zone UB · 412.5 m²'),
  ).toBeVisible();
  await app.goBack();

  await expect(app.getButton(/^18 Acacia Avenue.*AB-0412/)).toBeVisible();
  await app.pressOption('Map');
  await expect(
    page.getByTestId('map').getByRole('button', { name: '18 Acacia Avenue' }),
  ).toBeVisible();
  expect(await server.findProperty('AB-0412')).toMatchObject({
    zone: 'UB',
    surfaceM2: 412.5,
    progressPct: 65,
    ownerName: 'Jean Kouassi',
    ownerPhone: '+33 6 39 98 10 00',
    developerName: 'Horizon Homes',
    lat: expect.closeTo(43.301, 3),
    lon: expect.closeTo(5.371, 3),
  });
});
