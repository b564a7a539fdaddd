import { expect, test } from '../harness';
import { openDrafts, openForm } from '../harness/documentSteps';
import { changeRole, issueSummons, openOutbox } from '../harness/outboxSteps';

test.use({ seed: 'logins' });

const createProperties = server =>
  Promise.all(
    ['18 Acacia Avenue', '4 Harbour Road', '52 Mill Street'].map(address =>
      server.createProperty({ address }),
    ),
  );

test('empty states and the first download', async ({ app, capture, page }) => {
  await page.route('**/changes*', async route => {
    if (route.request().url().includes('cursor')) {
      return;
    }
    const response = await route.fetch();
    const firstPage = await response.json();
    await route.fulfill({
      response,
      json: {
        ...firstPage,
        hasMore: true,
        totalCount: firstPage.items.length * 3,
      },
    });
  });
  await app.chooseLogin('sworn');
  await openOutbox(app);
  await expect(page.getByRole('progressbar').last()).toHaveAttribute(
    'aria-valuenow',
    '33',
  );
  await capture('outbox/downloading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.start();
  await app.waitForSync();
  await openOutbox(app);
  await capture('outbox/empty');
  await app.pressRow(new RegExp(`^${app.t('outbox:tabs.drafts')}`));
  await capture('outbox/no-drafts');
});

test('drafts', async ({ app, capture, server }) => {
  const [first, second] = await createProperties(server);
  await app.signIn('sworn');
  for (const [property, action, field] of [
    [first, 'newSummons', 'summons:observations'],
    [second, 'newReport', 'report:findings'],
  ]) {
    await openForm(app, property, action);
    await app.fill(app.t(field), 'A third storey is under construction.');
    await app.goBack();
    await app.goBack();
  }
  await openDrafts(app);
  await capture('outbox/drafts');
  await app.pressRow(app.t('outbox:drafts.delete', { typeName: '' }));
  await capture('outbox/delete-draft');
});

test('outbox', async ({ app, capture, page, server }) => {
  test.slow();
  const [first, second, third] = await createProperties(server);
  await app.signIn('sworn');
  await issueSummons(app, second);
  await app.setDevice({ isAirplaneMode: true });
  await issueSummons(app, third, { type: 'stoppage', photoCount: 1 });
  await issueSummons(app, first, { type: 'notice', photoCount: 3 });
  await openOutbox(app);
  await capture('outbox/offline');

  let uploadCount = 0;
  await page.route('**/photos', route => ++uploadCount < 3 && route.continue());
  await changeRole(server, 'sworn', 'control');
  await app.setDevice({ isAirplaneMode: false });
  await expect(
    app.getText(app.t('outbox:entry.photosSent', { count: 2, total: 3 })),
  ).toBeVisible();
  await capture('outbox/failed-and-sending');

  await app.press(app.t('outbox:resolutions.copy.label'));
  await capture('outbox/confirm-copy');
  await app.pressInSheet(app.t('outbox:resolutions.copy.label'));
  await expect(app.getButton(app.t('document:preview'))).toBeVisible();

  await page.route(`${server.url}/**`, route => route.abort());
  await app.start();
  await openOutbox(app);
  await expect(app.getButton(app.t('actions.retry'))).toBeVisible();
  await capture('outbox/server-unreachable');
});
