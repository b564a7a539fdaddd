import { expect, test } from '../harness';
import { reportSite } from '../harness/caseSteps';
import { finalizeForm, getCaseHistory } from '../harness/documentSteps';
import { openAttentionList } from '../harness/supervisorSteps';

test.use({ seed: 'logins' });

/** Reports a site and issues a Warning on it, in airplane mode. */
async function issueOnNewSite(app, address) {
  await app.setDevice({ isAirplaneMode: true });
  await reportSite(app, address);
  await app.press('New summons');
  await app.fill('Recipient', 'Site manager');
  await finalizeForm(app);
  await expect(app.getText(/Issued as PROV-/)).toBeVisible();
}

async function reconnect(app) {
  await app.setDevice({ isAirplaneMode: false });
  await app.waitForSync();
}

test('known properties near the pin are shown before a site is reported', async ({
  app,
  server,
}) => {
  await server.createProperty({ address: '3 Mill Street' });
  await app.signIn('control');

  await app.pressRow('Report a site');
  await app.press('Use my position');

  await expect(app.getText('Is it one of these?')).toBeVisible();
  await expect(app.getButton(/^3 Mill Street/)).toBeVisible();
});

test('a supervisor confirms a site with a parcel reference', async ({
  app,
  server,
}) => {
  await app.signIn('control');
  await reportSite(app, 'Behind the mill');
  await app.waitForSync();
  await app.goBack();
  await app.signOut();
  await openAttentionList(app, 'reportedSites');
  await app.pressRow('Behind the mill');

  await app.press(app.t('property:reported.confirm'));
  await app.fill('Parcel reference', 'ZZ-0001');
  await app.page
    .getByRole('button', { name: /^(Save|Confirm)/ })
    .last()
    .click();

  await expect
    .poll(() => server.findProperty('ZZ-0001'))
    .toMatchObject({ address: 'Behind the mill', registration: 'registered' });
});

test("after a merge, one history holds both officers' documents, including one that syncs later", async ({
  app,
  openApp,
  server,
}) => {
  test.slow();
  const [secondApp, supervisorApp] = [await openApp(), await openApp()];
  await app.signIn('control');
  await secondApp.signIn('control2');
  await issueOnNewSite(app, 'Behind the mill');
  await issueOnNewSite(secondApp, 'End of Mill Lane');
  await reconnect(app);
  await secondApp.page.route('**/summonses', route => route.abort());
  await secondApp.setDevice({ isAirplaneMode: false });
  await expect
    .poll(() => server.findProperty('End of Mill Lane'))
    .toBeDefined();

  await openAttentionList(supervisorApp, 'reportedSites');
  await supervisorApp.pressRow('End of Mill Lane');
  await supervisorApp.press(app.t('property:reported.merge'));
  await supervisorApp.pressRow('Behind the mill');
  await supervisorApp.pressInSheet('Merge');
  await expect(supervisorApp.getText('Site merged')).toBeVisible();
  await secondApp.setDevice({ isAirplaneMode: true });
  await secondApp.page.unrouteAll();
  await reconnect(secondApp);

  const site = await server.findProperty('Behind the mill');
  const { documents } = await getCaseHistory(server, site);
  const actual = documents
    .map(({ snapshot, flags }) => [snapshot.address, flags])
    .sort();
  expect(actual).toEqual([
    ['Behind the mill', []],
    ['End of Mill Lane', ['propertyMerged']],
  ]);
});
