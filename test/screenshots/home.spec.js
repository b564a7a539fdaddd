import { expect, test } from '../harness';

test('Home with the demo town', async ({ app, capture, server }) => {
  const overdueProperty = await server.findProperty('AB-0412');
  const { number } = await server.issueSummons(overdueProperty, {
    daysAgo: 17,
  });
  await server.issueSummons(await server.findProperty('AB-0390'), {
    type: 'stoppage',
  });
  await app.signIn('sworn');
  await capture('home/assigned');

  await app.pressRow(app.t('home:filters.followUps'));
  await capture('home/follow-ups');
  await app.pressRow(app.t('home:filters.assigned'));

  await app.search('acacia');
  await capture('home/search');
  await app.search(number);
  await capture('home/search-document');
  await app.search('zzzz');
  await capture('home/no-results');

  await app.pressOption(app.t('home:views.map'));
  await capture('home/map');
  await app.pressRow('18 Acacia Avenue');
  await capture('home/map-selected');
  await app.press(app.t('home:filters.nearby'));
  await capture('home/map-nearby');

  await app.pressOption(app.t('home:views.list'));
  await app.setDevice({ isAirplaneMode: true, locationPermission: 'blocked' });
  await app.start();
  await app.press(app.t('home:filters.nearby'));
  await capture('home/offline-no-location');
  await app.pressOption(app.t('home:views.map'));
  await expect(app.getText(app.t('home:map.tilesFailedTitle'))).toBeVisible();
  await capture('home/map-no-tiles');
  await app.press(app.t('home:map.locate'));
  await capture('home/location-denied');
});

test('Home while the register downloads', async ({ app, capture, page }) => {
  // Only the first page, of 100 items, is answered.
  await page.route('**/changes*', route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '100');
    return url.searchParams.has('cursor')
      ? undefined
      : route.continue({ url: url.href });
  });
  await app.chooseLogin('sworn');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await expect(app.getButton(/^18 Acacia Avenue/)).toBeVisible();
  await capture('home/downloading');
});

test.describe('with an empty register', () => {
  test.use({ seed: 'logins' });

  test('Home before and after the first download', async ({
    app,
    capture,
    page,
  }) => {
    // A route that is never answered holds the download.
    await page.route('**/changes*', () => {});
    await app.chooseLogin('supervisor');
    await expect(page.getByTestId('sync-badge')).toBeVisible();
    await capture('home/loading');

    await app.setDevice({ isAirplaneMode: true });
    await capture('home/download-failed');

    await page.unrouteAll();
    await app.setDevice({ isAirplaneMode: false });
    await app.start();
    await app.waitForSync();
    await capture('home/empty');
  });

  test('a cluster of properties at one point', async ({
    app,
    capture,
    server,
  }) => {
    await server.createProperty({ address: '1 Test Street, building A' });
    await server.createProperty({
      address:
        'Résidence des Hauts de Saint-Barthélemy, 1 Test Street, building B, staircase 14',
      zone: 'UB',
      progressPct: 40,
    });
    await app.signIn('supervisor');
    await capture('home/supervisor-long-text');
    await app.pressOption(app.t('home:views.map'));
    await app.press(app.t('home:map.cluster', { count: 2 }));
    await capture('home/map-cluster');
  });
});
