import { expect, test } from '../harness';

const OUTSIDE_THE_MAP = { lat: 44, lon: 4 };

async function openRoute(app, address = '52 Mill Street') {
  await app.openProperty(address);
  await app.press('Route');
}

const getPath = page => page.getByTestId('map-polyline');

test.beforeEach(({ app }) => app.signIn('control'));

test('shows the path, time and distance, and credits the map data', async ({
  app,
  page,
}) => {
  await openRoute(app);

  await expect(app.getText(/^\d+\smin$/)).toBeVisible();
  await expect(app.getText(/^[\d.]+\sk?m$/)).toBeVisible();
  await expect(app.getText(/^To 52 Mill Street, by /)).toBeVisible();
  await expect(getPath(page)).toBeVisible();
  await expect(app.getText('© OpenStreetMap contributors')).toBeVisible();
});

test('with location denied, shows the destination and offers the navigation app', async ({
  app,
  page,
  server,
}) => {
  const { lat, lon } = await server.findProperty('AB-0390');
  await app.setDevice({ locationPermission: 'blocked' });
  await app.start();
  await openRoute(app);

  await expect(app.getText('Allow location to see the path')).toBeVisible();
  await expect(getPath(page)).toHaveCount(0);
  await app.press('Open in navigation app');

  await expect.poll(() => app.getSharedItems()).toMatchObject([{ lat, lon }]);
});

test('offline, draws no path until the connection returns', async ({
  app,
  page,
}) => {
  await app.setDevice({ isAirplaneMode: true });
  await openRoute(app);
  await expect(app.getText('You are offline')).toBeVisible();
  await expect(getPath(page)).toHaveCount(0);

  await app.setDevice({ isAirplaneMode: false });

  await expect(getPath(page)).toBeVisible();
});

test('removes the path once the officer is outside the map', async ({
  app,
  page,
}) => {
  await openRoute(app);
  await expect(getPath(page)).toBeVisible();

  await app.setDevice(OUTSIDE_THE_MAP);

  await expect(
    app.getText('You are outside the area that the map covers.'),
  ).toBeVisible();
  await expect(getPath(page)).toHaveCount(0);
});

test('retries after a server failure', async ({ app, page }) => {
  await page.route('**/route?*', route => route.abort(), { times: 1 });
  await openRoute(app);

  await app.pressRow('Tap to try again');

  await expect(getPath(page)).toBeVisible();
});
