import { expect, test } from '../harness';

test.use({ seed: 'logins' });

test('search finds a document by its number', async ({ app, server }) => {
  const property = await server.createProperty();
  const { number } = await server.issueSummons(property);
  await app.signIn('sworn');

  await app.search(number);
  await app.pressRow(number);

  await expect(app.getButton('Print')).toBeVisible();
});

test('Nearby sorts by distance once location is allowed', async ({
  app,
  server,
}) => {
  await server.createProperty({ address: 'A Far Street', lat: 43.31 });
  await server.createProperty({ address: 'B Near Street' });
  await app.setDevice({ locationPermission: 'denied' });
  await app.signIn('control');
  const rows = app.getButton(/ Street/);
  await expect(rows).toContainText(['A Far Street', 'B Near Street']);

  await app.setDevice({ locationPermission: 'granted' });

  await expect(rows).toContainText(['B Near Street', 'A Far Street']);
});

test('Home invites the location permission, then shows distances', async ({
  app,
  server,
}) => {
  await server.createProperty({ assignedTo: ['control'] });
  await app.setDevice({ locationPermission: 'notAsked' });
  await app.signIn('control');

  await app.pressRow('Allow location');

  await expect(app.getButton(/^1 Test Street/)).toContainText('60 m');
});

test('properties at one point are listed from their cluster', async ({
  app,
  server,
}) => {
  await server.createProperty({ address: '1 Test Street, building A' });
  await server.createProperty({ address: '1 Test Street, building B' });
  await app.signIn('control');
  await app.pressOption('Map');

  await app.press('2 properties');
  await app.pressRow('building B');

  await expect(app.getButton('New summons')).toBeVisible();
});

test('a map without tiles leads back to the list', async ({ app, server }) => {
  const property = await server.createProperty();
  await app.signIn('control');
  await app.setDevice({ isAirplaneMode: true });

  await app.pressOption('Map');
  await app.pressRow('The map did not load');

  await expect(app.getText(property.parcelRef)).toBeVisible();
});
