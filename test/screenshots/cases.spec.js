import { expect, test } from '../harness';
import {
  openFollowUp,
  reportSite,
  startDeliveryAttempt,
} from '../harness/caseSteps';
import { signForm, takePhoto } from '../harness/documentSteps';
import { openAttentionList } from '../harness/supervisorSteps';

test('follow-up and service', async ({ app, capture, server }) => {
  const property = await server.findProperty('18 Acacia Avenue');
  const warning = await server.issueSummons(property, { daysAgo: 17 });
  await app.signIn('sworn');
  await app.pressRow(app.t('home:filters.followUps'));
  await capture('case/follow-ups');
  await app.pressRow(warning.number);
  await capture('case/follow-up-overdue');
  await startDeliveryAttempt(app, 'handedOver');
  await capture('case/service');
  await app.press(app.t('case:delivery.record'));
  await capture('case/service-error');
  await signForm(app);
  await app.press(app.t('case:delivery.record'));
  await app.pressRow(app.t('case:followUp.actions.extended.label'));
  await capture('case/extension');
  await app.goBack();
  await app.pressRow(app.t('case:delivery.methods.handedOver'));
  await capture('case/service-detail');
  await app.goBack();
  await app.pressRow(app.t('case:followUp.actions.withdrawn.label'));
  await app.fill(app.t('case:followUp.reason'), 'Issued on the wrong parcel.');
  await capture('case/withdrawal');
  await app.press(app.t('case:followUp.actions.withdrawn.label'));
  await expect(app.getText(app.t('case:events.withdrawn'))).toBeVisible();
  await capture('case/follow-up-withdrawn');
});

test('a Work Stoppage Order in force', async ({ app, capture, server }) => {
  const { items } = await server.request(
    'sworn',
    'GET',
    '/documents?type=stoppage',
  );
  await app.signIn('sworn');
  await openFollowUp(app, items[0]);
  await capture('case/follow-up-stoppage');
});

test('a visit and the case history', async ({ app, capture }) => {
  await app.signIn('supervisor');
  await app.openProperty('17 Library Street');
  await expect(app.getButton(/^WSO-/)).toBeVisible();
  await app.press(app.t('property:actions.recordVisit'));
  await app.setDevice({ isAirplaneMode: true });
  await app.fill(app.t('case:visit.progress'), '70');
  await app.fill(
    app.t('case:event.note'),
    'The roof frame is in place. Nobody was working.',
  );
  await app.press(app.t('photo:add'));
  await takePhoto(app);
  await capture('case/visit');
  await app.goBack();
  await app.press(app.t('property:actions.recordVisit'));
  await capture('case/visit-earlier-draft');
  await app.pressRow(app.t('document:draft.continueOther'));
  await expect(app.getButton(app.t('document:draft.delete'))).toBeVisible();
  await app.press(app.t('case:visit.submit'));
  await app.getButton(app.t('case:history.openAll')).scrollIntoViewIfNeeded();
  await capture('case/history-card');
  await app.press(app.t('case:history.openAll'));
  await capture('case/history');
  await app.pressRow(app.t('case:sync.pending'));
  await capture('case/visit-detail');
});

test('reported sites', async ({ app, capture }) => {
  await app.signIn('supervisor');
  await app.pressRow(app.t('home:shortcuts.reportSite'));
  await expect(app.getText(app.t('case:site.nearbyTitle'))).toBeVisible();
  await capture('case/site');
  await app.press(app.t('case:site.submit'));
  await capture('case/site-errors');
  await app.goBack();
  await reportSite(app, 'Behind 9 Quarry Close');
  await app.waitForSync();
  await app.press(app.t('property:reported.merge'));
  await capture('case/merge');
  await app.pressRow('18 Acacia Avenue');
  await capture('case/merge-confirmation');
});

test('no reported site', async ({ app, capture }) => {
  await openAttentionList(app, 'reportedSites');
  await capture('case/sites-empty');
});

test.describe('in an empty register', () => {
  test.use({ seed: 'logins' });

  test('no follow-up and no history', async ({ app, capture, server }) => {
    const property = await server.createProperty({ assignedTo: ['control'] });
    await app.signIn('control');
    await app.pressRow(app.t('home:filters.followUps'));
    await capture('case/follow-ups-empty');
    await app.openProperty(property.address);
    await app
      .getText(app.t('case:history.emptyMessage'))
      .scrollIntoViewIfNeeded();
    await capture('case/history-empty');
  });
});
