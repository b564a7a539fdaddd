import { expect, test } from '../harness';

async function openRoute(app, address) {
  await app.openProperty(address);
  await app.press(app.t('property:actions.route'));
}

test('Route', async ({ app, capture, page }) => {
  await app.signIn('sworn');
  await openRoute(app, '7 Orchard Lane');
  await expect(page.getByTestId('map-polyline')).toBeVisible();
  await capture('route/path');

  await app.setDevice({ lat: 44, lon: 4 });
  await expect(app.getText(app.t('route:notice.failedTitle'))).toBeVisible();
  await capture('route/outside-map');

  await app.setDevice({ isAirplaneMode: true });
  await capture('route/offline');

  await app.setDevice({ isAirplaneMode: false, hasPositionFix: false });
  await app.start();
  await openRoute(app, '18 Acacia Avenue');
  await capture('route/locating');

  await app.setDevice({ locationPermission: 'blocked' });
  await app.start();
  await openRoute(app, '18 Acacia Avenue');
  await capture('route/location-denied');
});

test('Route to a property off the road, and to one without a pin', async ({
  app,
  capture,
  page,
  server,
}) => {
  await server.createProperty({
    address: 'Les Oliviers Farm',
    lat: 43.311,
    lon: 5.352,
  });
  await server.createProperty({
    address: 'Old Saltworks',
    lat: undefined,
    lon: undefined,
  });
  await app.signIn('supervisor');
  await openRoute(app, 'Les Oliviers Farm');
  await expect(page.getByTestId('map-polyline')).toBeVisible();
  await capture('route/off-road');

  await app.start();
  await openRoute(app, 'Old Saltworks');
  await capture('route/unpinned');
});

test('Today’s round', async ({ app, capture, page }) => {
  await app.signIn('sworn');
  await app.press(app.t('home:shortcuts.routePlan'));
  await capture('routePlan/picker');
  await app.pressRow(app.t('route:picker.filters.selected'));
  await capture('routePlan/picker-empty');

  await app.pressRow(app.t('route:picker.filters.assigned'));
  const checkboxes = page.getByRole('checkbox');
  for (const index of [0, 1, 3, 4]) {
    await checkboxes.nth(index).click();
  }
  await app.setDevice({ isAirplaneMode: true });
  await capture('routePlan/picker-offline');

  await app.setDevice({ isAirplaneMode: false });
  await app.press(app.t('route:picker.submit', { count: 4 }));
  await expect(page.getByTestId('map-polyline')).toBeVisible();
  await checkboxes.first().click();
  await capture('routePlan/started');

  for (const index of [1, 2, 3]) {
    await checkboxes.nth(index).click();
  }
  await capture('routePlan/complete');

  await app.press(app.t('route:plan.startAnother'));
  await app.press(app.t('route:picker.selectAll'));
  await app.press(app.t('route:picker.submit', { count: 24 }));
  await expect(page.getByTestId('map-polyline')).toBeVisible();
  await capture('routePlan/long');
});

test('address suggestions', async ({ app, capture }) => {
  const label = app.t('property:fields.address');
  await app.signIn('supervisor');
  await app.press(app.t('home:addProperty.accessibleLabel'));

  await app.fill(label, '18 a');
  await expect(app.getText(app.t('route:credit'))).toBeVisible();
  await capture('address/suggestions');

  await app.fill(label, '12 Zzyzx');
  await expect(app.getText(app.t('route:address.noMatch'))).toBeVisible();
  await capture('address/no-match');
});
