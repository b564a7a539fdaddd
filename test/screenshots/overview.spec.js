import { expect, test } from '../harness';
import { chooseInSheet, openOverview } from '../harness/importSteps';

async function waitForText(app, key) {
  await expect(app.getText(app.t(key)).first()).toBeVisible();
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

test('Overview of the demo town', async ({ app, capture, page }) => {
  await app.signIn('supervisor');
  await openOverview(app);
  await waitForText(app, 'overview:attention.title');
  await capture('overview/top');

  await app.pressOption(app.t('overview:breakdown.byReason'));
  await scrollToHeading(page, app.t('overview:breakdown.title'));
  await capture('overview/breakdown');
  await scrollToHeading(page, app.t('overview:manage.title'));
  await capture('overview/manage');

  await app.pressRow(app.t('overview:attention.overdueSummonses.title'));
  await expect(app.getText(/^WRN-/).first()).toBeVisible();
  await capture('overview/overdue');
  await app.goBack();

  await app.pressRow(app.t('overview:filters.monthCount', { count: 6 }));
  await chooseInSheet(app, app.t('overview:filters.monthCount', { count: 24 }));
  await scrollToHeading(page, app.t('overview:charts.summonses'));
  await app.press(app.t('overview:export.title'));
  await waitForText(app, 'overview:export.register.csv');
  await capture('overview/export');
});

test('the audit log and its filters', async ({ app, capture, page }) => {
  await app.signIn('supervisor');
  await openOverview(app);
  await app.pressRow(app.t('overview:manage.auditLog.title'));
  await app.pressRow(app.t('audit:filters.allProperties'));
  await app.search('17 Library');
  await expect(app.getSheet().getByText('17 Library Street')).toBeVisible();
  await capture('audit/property-filter');

  await chooseInSheet(app, '17 Library Street');
  await waitForText(app, 'audit:actions.document.issued');
  await capture('audit/list');

  await app.pressRow(app.t('audit:actions.document.issued'));
  await waitForText(app, 'audit:entry.openProperty');
  await capture('audit/entry');
  await page.keyboard.press('Escape');

  await app.pressRow(app.t('audit:filters.allDates'));
  await app.pickDate(app.t('audit:filters.to'), '2020-01-31');
  await capture('audit/date-filter');
  await app.pressInSheet(app.t('audit:filters.apply'));
  await waitForText(app, 'audit:noResultsTitle');
  await capture('audit/no-results');
});

test.describe('on a new server', () => {
  test.use({ seed: 'supervisor' });

  test('Overview with nothing to count, then offline', async ({
    app,
    capture,
  }) => {
    await app.signIn('supervisor');
    await openOverview(app);
    await waitForText(app, 'overview:charts.noSummonses');
    await capture('overview/empty');

    await app.pressRow(app.t('overview:attention.overdueSummonses.title'));
    await waitForText(app, 'overview:overdue.emptyTitle');
    await capture('overview/overdue-empty');

    await app.setDevice({ isAirplaneMode: true });
    await app.goBack();
    await waitForText(app, 'refreshFailure.offline');
    await capture('overview/offline');
  });
});
