import { expect, test } from '../harness';
import {
  createMissingPhoto,
  finalizeForm,
  issueOnServer,
  openDocument,
  openDrafts,
  openForm,
  openTab,
  takePhoto,
} from '../harness/documentSteps';
import { changeRole } from '../harness/outboxSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty({
    address: '18 Acacia Avenue',
    parcelRef: 'AB-0412',
    ownerName: 'Jean Kouassi',
    developerName: 'Horizon Homes',
    assignedTo: ['supervisor'],
  });
});

const waitForPdf = page =>
  expect(
    page.getByTestId('pdf-page').filter({ visible: true }).first(),
  ).toBeVisible();

test('summons form', async ({ app, capture }) => {
  const { t } = app;
  await app.signIn('sworn');
  await openForm(app, property, 'newSummons');
  await app.pressOption(t('documentTypes.notice'));
  await capture('summons/form');
  await app.fill(t('summons:recipient'), '');
  await app.press(t('document:preview'));
  await capture('summons/form-error');
  await app.setDevice({ isDiskFull: true });
  await app.press(t('summons:parties.ownerName'));
  await capture('summons/form-not-saved');
  await app.setDevice({ isDiskFull: false });
  await app.press(t('document:draft.delete'));
  await capture('summons/delete-draft');
});

test('draft and issued summons', async ({ app, capture, page }) => {
  const { t } = app;
  await app.signIn('sworn');
  await openForm(app, property, 'newSummons');
  await app.fill(
    t('summons:observations'),
    'A third storey is under construction.',
  );
  await app.press(t('photo:add'));
  await takePhoto(app, 'North side');
  await app.press(t('document:preview'));
  await waitForPdf(page);
  await capture('document/draft');
  await app.setDevice({ isAirplaneMode: true });
  await app.press(t('document:finalize.issue.label'));
  await capture('document/confirm-issue');
  await app.pressInSheet(t('document:finalize.issue.confirm'));
  await expect(app.getButton(t('document:print'))).toBeVisible();
  await capture('document/provisional');
  await app.setDevice({ isAirplaneMode: false });
  await app.waitForSync();
  await waitForPdf(page);
  await capture('document/issued');
  await app.press(t('document:share.link'));
  await openTab(app, 'details');
  await capture('document/details');
  await app.getButton(t('document:links.revoke')).scrollIntoViewIfNeeded();
  await capture('document/links');
  await app.press(t('document:createCorrection'));
  await capture('document/correction-form');
  await finalizeForm(app);
  await expect(app.getButton(t('document:print'))).toBeVisible();
  await app.goBack();
  await capture('document/corrected');
});

test('document with missing photos', async ({ app, capture, page, server }) => {
  const { t } = app;
  const photos = [
    createMissingPhoto('North side'),
    createMissingPhoto('Site board'),
  ];
  const summons = await issueOnServer(server, 'control', property, {
    type: 'notice',
    photos,
  });
  await app.signIn('supervisor');
  await openDocument(app, summons);
  await waitForPdf(page);
  await capture('document/incomplete');
  await openTab(app, 'details');
  await app.pressRow(t('document:photos.declareLost'));
  await capture('document/declare-lost');
  await app.pressInSheet(t('document:photos.lossConfirm'));
  await capture('document/lost-photo');
  await app.pressRow('Site board');
  await capture('photo/viewer-not-received');
});

test('refused document', async ({ app, capture, server }) => {
  const { t } = app;
  await app.signIn('sworn');
  await openForm(app, property, 'newSummons');
  await app.pressOption(t('documentTypes.stoppage'));
  await app.setDevice({ isAirplaneMode: true });
  await app.press(t('document:preview'));
  await capture('document/draft-offline');
  await app.press(t('document:finalize.issue.label'));
  await app.pressInSheet(t('document:finalize.issue.confirm'));
  await changeRole(server, 'sworn', 'control');
  await app.setDevice({ isAirplaneMode: false });
  await expect(app.getText(t('document:refusal.failed'))).toBeVisible();
  await capture('document/refused');
});

test('draft of an earlier role', async ({ app, capture, server }) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.pressOption(app.t('documentTypes.notice'));
  await expect(app.getText(app.t('document:draft.saved'))).toBeVisible();
  await changeRole(server, 'control', 'compliance');
  await app.start();
  await openDrafts(app);
  await app.pressRow(property.address);
  await expect(
    app.getText(app.t('document:draft.forbiddenTitle')),
  ).toBeVisible();
  await capture('summons/form-forbidden');
});

test('lifting order', async ({ app, capture, page, server }) => {
  const { t } = app;
  const stoppage = await issueOnServer(server, 'sworn', property, {
    type: 'stoppage',
  });
  await app.signIn('sworn');
  await openDocument(app, stoppage);
  await openTab(app, 'followUp');
  await capture('document/follow-up');
  await app.press(t('case:followUp.lift'));
  await app.fill(t('summons:lifting.reason'), 'A permit has been granted.');
  await capture('summons/lifting-form');
  await finalizeForm(app);
  await expect(app.getText(/^LFT-/).first()).toBeVisible();
  await waitForPdf(page);
  await capture('document/lifting');
});
