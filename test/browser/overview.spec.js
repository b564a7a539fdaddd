import { createSnapshot } from '../../src/domain/snapshot';
import { expect, getDateFromToday, test } from '../harness';
import { chooseInSheet, openOverview } from '../harness/importSteps';

test.use({ seed: 'logins' });

test.beforeEach(async ({ app, server }) => {
  const quay = await server.createProperty({ address: '2 Quay', zone: 'UA' });
  const mill = await server.createProperty({
    address: '52 Mill Street',
    zone: 'UB',
  });
  await server.issueSummons(quay, { daysAgo: 20, login: 'control' });
  await server.issueSummons(mill, {
    type: 'notice',
    snapshot: createSnapshot(mill, { revision: 1 }, getDateFromToday(0)),
  });
  await app.signIn('supervisor');
  await openOverview(app);
});

const getTile = (page, name) => page.getByRole('group', { name });

test('the figures follow the zone filter', async ({ app, page }) => {
  await expect(getTile(page, 'Overdue: 1')).toBeVisible();

  await app.pressRow('All zones');
  await chooseInSheet(app, 'UB');

  await expect(getTile(page, 'Overdue: 0')).toBeVisible();
  await expect(getTile(page, 'Open: 1')).toBeVisible();
});

test('an overdue summons is listed with its delay', async ({ app }) => {
  await app.pressRow('Overdue summonses');

  await expect(app.getButton(/2 Quay.*5 days late/s)).toBeVisible();
});

test('the export of documents applies the filters shown', async ({ app }) => {
  await app.pressRow('All zones');
  await chooseInSheet(app, 'UB');

  await app.press('Export a spreadsheet');
  await app.pressRow('Documents as CSV');

  await expect.poll(() => app.getSharedItems()).toHaveLength(1);
  const [item] = await app.getSharedItems();
  const actual = String(await app.readSharedFile(item));
  expect(actual).toContain('52 Mill Street');
  expect(actual).not.toContain('2 Quay');
});

test('the figures stay on screen when they cannot be updated', async ({
  app,
  page,
}) => {
  await app.pressRow('Overdue summonses');
  await app.setDevice({ isAirplaneMode: true });

  await app.goBack();

  await expect(app.getText(app.t('refreshFailure.offline'))).toBeVisible();
  await expect(getTile(page, 'Overdue: 1')).toBeVisible();
});

const getAuditEntries = page => page.getByRole('button', { name: /\d\d:\d\d/ });
const getIssueEntries = page =>
  getAuditEntries(page).filter({ hasText: 'Document issued' });

test('the audit log narrows by action', async ({ app, page }) => {
  await app.pressRow('Audit log');

  await app.pressRow('All actions');
  await chooseInSheet(app, 'Document issued');

  await expect(getAuditEntries(page)).toHaveText([
    /Document issued/,
    /Document issued/,
  ]);
});

test('an audit entry opens its document', async ({ app, page }) => {
  await app.pressRow('Audit log');
  await getIssueEntries(page).filter({ hasText: 'NTC-' }).click();

  await app.pressInSheet('Open the document');

  await expect(page.getByRole('heading', { name: /^NTC-/ })).toBeVisible();
});

test('the audit log narrows by property', async ({ app, page }) => {
  await app.pressRow('Audit log');

  await app.pressRow('All properties');
  await app.search('Mill');
  await chooseInSheet(app, '52 Mill Street');

  await expect(getIssueEntries(page)).toHaveText([
    /NTC-\d+-00001 · 52 Mill Street/,
  ]);
});
