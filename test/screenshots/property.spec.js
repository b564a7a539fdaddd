import { randomUUID } from 'node:crypto';
import { createSiteInput } from '../fixtures/records';
import { expect, test } from '../harness';

test('Property detail', async ({ app, capture, server }) => {
  const stoppedProperty = await server.createProperty({
    address:
      'Résidence des Hauts de Saint-Barthélemy, 1 Test Street, building B',
    ownerName: 'Société civile immobilière des Hauts de Saint-Barthélemy',
    lat: undefined,
    lon: undefined,
  });
  await server.issueSummons(stoppedProperty, { type: 'stoppage' });
  await server.issueSummons(await server.findProperty('AB-0412'), {
    daysAgo: 17,
  });
  await app.signIn('sworn');

  await app.openProperty('18 Acacia Avenue');
  await capture('property/detail');
  await app.goBack();
  await app.openProperty(stoppedProperty.address);
  await capture('property/stopped-long-text');
});

test('Property form', async ({ app, capture, server }) => {
  const site = await server.request('control', 'POST', '/sites', {
    id: randomUUID(),
    address: 'Behind 9 Quarry Close',
    description: 'Foundations poured, no site board.',
    lat: 43.301,
    lon: 5.372,
    occurredAt: new Date().toISOString(),
  });
  await app.signIn('supervisor');

  await app.press(app.t('home:addProperty.accessibleLabel'));
  await app.press(app.t('actions.save'));
  await capture('property/form-errors');
  await app.fill(app.t('property:fields.address'), '20 Acacia');
  await expect(app.getButton(/Acacia Avenue.*Port/).first()).toBeVisible();
  await capture('property/form-suggestions');
  await app.goBack();
  await capture('property/form-discard');
  await app.pressInSheet(app.t('unsavedChanges.discard'));

  await app.openProperty(site.address);
  await capture('property/reported-site');
  await app.goBack();

  await app.openProperty('18 Acacia Avenue');
  await app.press(app.t('property:actions.edit'));
  await app.setDevice({ isAirplaneMode: true });
  await capture('property/form-offline');
  await app.press(app.t('actions.save'));
  await capture('property/form-failure');
});

test('a site that is merged while it is open', async ({
  app,
  capture,
  server,
}) => {
  const site = await server.request('control', 'POST', '/sites', {
    ...createSiteInput(),
    id: randomUUID(),
    occurredAt: new Date().toISOString(),
  });
  const target = await server.findProperty('AB-0412');
  await app.signIn('control');
  await app.openProperty(site.address);
  await app.setDevice({ isAirplaneMode: true });
  await server.request('supervisor', 'POST', `/properties/${site.id}/merge`, {
    mergedIntoId: target.id,
  });
  await app.setDevice({ isAirplaneMode: false });
  await expect(app.getText(app.t('property:merged.title'))).toBeVisible();
  await capture('property/merged-site');
});
