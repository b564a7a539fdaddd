import { expect, test } from '../harness';
import { createGalleryFile, issueOnServer } from '../harness/documentSteps';
import { openOverview } from '../harness/importSteps';
import {
  createOfficers,
  createRefusal,
  inviteOfficer,
  issueWithClockSkew,
  openAttentionList,
  openManagement,
} from '../harness/supervisorSteps';

test('officers', async ({ app, capture, server }) => {
  await server.getSession('sworn');
  await openManagement(app, 'officers');
  await app.press(app.t('officer:list.invite'));
  await app.press(app.t('officer:form.sendInvitation'));
  await capture('officer/form-errors');
  await app.goBack();
  await inviteOfficer(app, {
    fullName: 'Marie-Bénédicte de La Rochefoucauld-Montmorency',
    email: 'marie-benedicte.de-la-rochefoucauld@aplomb.test',
    badgeNo: 'C-0300',
  });
  await expect(app.getButton(/Marie-Bénédicte/)).toBeVisible();
  await capture('officer/list');
  await app.pressRow('Marie-Bénédicte');
  await capture('officer/invited-long-text');
  await app.pressRow(app.t('officer:properties.title'));
  await expect(
    app.getText(app.t('officer:properties.emptyTitle')),
  ).toBeVisible();
  await capture('officer/properties-empty');
  await app.goBack();
  await app.goBack();
  await app.pressRow('Awa Diallo');
  await capture('officer/detail');
  await app.press(app.t('officer:deactivate.button'));
  await capture('officer/deactivation');
  await app.pressInSheet(app.t('officer:deactivate.confirm'));
  await expect(app.getButton(app.t('officer:reactivate.button'))).toBeVisible();
  await capture('officer/deactivated');
  await app.pressRow(app.t('officer:properties.title'));
  await expect(
    app.getButton(app.t('officer:properties.moveAll')),
  ).toBeVisible();
  await capture('officer/properties');
});

test('officers offline', async ({ app, capture }) => {
  await app.signIn('supervisor');
  await openOverview(app);
  await expect(app.getText(app.t('overview:attention.title'))).toBeVisible();
  await app.setDevice({ isAirplaneMode: true });
  await app.pressRow(app.t('overview:manage.officers.subtitle'));
  await expect(app.getButton(app.t('refreshFailure.offline'))).toBeVisible();
  await capture('officer/list-offline');
  await app.press(app.t('officer:list.invite'));
  await capture('officer/form-offline');
});

test('assignments', async ({ app, capture, server }) => {
  await createOfficers(server, 35);
  await openManagement(app, 'assignments');
  await expect(app.getButton(/^Zone UA/)).toBeVisible();
  await capture('officer/assignments');
  await app.pressRow('Zone UA');
  await app.pressInSheet(app.t('officer:assignments.assign'));
  await capture('officer/assignment-choice');
  await app.getSheet().getByRole('searchbox').fill('Zzyzx');
  await capture('officer/assignment-no-results');
});

test('settings', async ({ app, capture, server }) => {
  const settings = await server.request('supervisor', 'GET', '/settings');
  await openManagement(app, 'settings');
  await capture('settings/list');
  await app.press(app.t('settings:sample.open'));
  await expect(app.page.getByTestId('pdf-page').first()).toBeVisible();
  await capture('settings/sample');
  await app.goBack();
  await app.pressRow(settings.reasons[1].label);
  await capture('settings/reason');
  await app.goBack();
  await app.press(app.t('documentTypes.notice'));
  await capture('settings/wording');
  await app.goBack();
  await app.pressRow(settings.checklistTemplates[0].name);
  await capture('settings/checklist');
  await app.goBack();
  await app.pressRow(settings.name);
  await app.chooseFiles(
    () => app.press(app.t('settings:logo.choose')),
    await createGalleryFile(),
  );
  await expect(app.getButton(app.t('actions.remove'))).toBeVisible();
  await capture('settings/organisation');
  await app.pressRow(`${app.t('settings:timeZone.label')}, `);
  await app.fill(app.t('settings:timeZone.search'), 'af');
  await capture('settings/time-zone');
});

test('a sample that cannot be shown', async ({ app, capture, page }) => {
  await page.route(/\/settings\/sample/, async route =>
    route.fulfill({ response: await route.fetch(), body: '' }),
  );
  await openManagement(app, 'settings');
  await app.press(app.t('settings:sample.open'));
  await expect(
    app.getText(app.t('settings:sample.unreadableTitle')),
  ).toBeVisible();
  await capture('settings/sample-unreadable');
});

test('review', async ({ app, capture, server }) => {
  const property = await server.findProperty('18 Acacia Avenue');
  const report = await issueOnServer(server, 'compliance', property, {
    type: 'compliance',
  });
  await openAttentionList(app, 'reportsToReview');
  await app.pressRow(app.t('review:queue.reviewed.filter'));
  await expect(
    app.getText(app.t('review:queue.reviewed.emptyTitle')),
  ).toBeVisible();
  await capture('review/queue-empty');
  await app.pressRow(app.t('review:queue.submitted.filter'));
  await expect(app.getText(report.number)).toBeVisible();
  await capture('review/queue');
  await app.pressRow(report.number);
  await capture('review/document');
  await app.press(app.t('review:form.open'));
  await app.pressOption(app.t('review:outcomes.correctionRequested'));
  await app.press(app.t('review:form.submit'));
  await capture('review/form-error');
});

test('refused documents', async ({ app, capture, server }) => {
  await createRefusal(server, await server.findProperty('18 Acacia Avenue'));
  await openAttentionList(app, 'refusals');
  await expect(app.getButton(/PROV-/)).toBeVisible();
  await capture('review/refusals');
  await app.pressRow('PROV-');
  await capture('review/refusal');
});

test('flagged documents', async ({ app, capture, server }) => {
  const property = await server.findProperty('18 Acacia Avenue');
  const summons = await issueWithClockSkew(server, property);
  await openAttentionList(app, 'flaggedDocuments');
  await expect(app.getText(summons.number)).toBeVisible();
  await capture('review/flagged');
});

test.describe('on a new server', () => {
  test.use({ seed: 'supervisor' });

  test('empty lists', async ({ app, capture }) => {
    await openAttentionList(app, 'refusals');
    await capture('review/refusals-empty');
    await app.goBack();
    await app.pressRow(app.t('overview:attention.flaggedDocuments.title'));
    await capture('review/flagged-empty');
    await app.goBack();
    await app.pressRow(app.t('overview:manage.assignments.subtitle'));
    await capture('officer/assignments-empty');
    await app.goBack();

    await app.setDevice({ isAirplaneMode: true });
    await app.pressRow(app.t('overview:manage.auditLog.title'));
    await capture('audit/offline');
    await app.goBack();
    await app.pressRow(app.t('overview:manage.settings.subtitle'));
    await app.press(app.t('settings:sample.open'));
    await capture('settings/sample-offline');
  });
});
