import { randomUUID } from 'node:crypto';
import { expect, test } from '../harness';
import {
  answerChecklist,
  chooseVerdict,
  finalizeForm,
  issueOnServer,
  openForm,
  signForm,
  openTab,
} from '../harness/documentSteps';

const FINDINGS =
  'A third storey is under construction on the north side. The approved plans show two. Work was in progress during the visit.';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty({
    address: '18 Acacia Avenue',
    parcelRef: 'AB-0412',
  });
});

const sendRequest = server =>
  issueOnServer(server, 'control', property, {
    type: 'signatureRequest',
    findings: FINDINGS,
    attendees: 'Camille Roux, owner',
  });

function returnRequest(server, request) {
  return server.request('sworn', 'POST', '/signature-returns', {
    id: randomUUID(),
    propertyId: property.id,
    occurredAt: new Date().toISOString(),
    signatureRequestId: request.id,
    note: 'Add the height of the third storey.',
  });
}

test('signature and official report', async ({ app, capture, server }) => {
  const { t } = app;
  await issueOnServer(server, 'control', property);
  await app.signIn('sworn');
  await app.pressRow(t('report:requests.toSign'));
  await capture('report/requests-empty');
  await app.goBack();
  await app.openProfile();
  await app.pressRow(t('profile:signature.add'));
  await capture('signature/empty');
  await app.press(t('signature:profile.draw'));
  await app.drawSignature();
  await capture('signature/pad');
  await app.pressInSheet(t('actions.done'));
  await app.setDevice({ isAirplaneMode: true });
  await capture('signature/saved-offline');
  await app.setDevice({ isAirplaneMode: false });
  await app.start();
  await openForm(app, property, 'newReport');
  await expect(app.getText(/^WRN-/)).toBeVisible();
  await capture('report/form');
  await app.fill(t('report:findings'), FINDINGS);
  await app.pressOption('WRN-');
  await app.press(t('document:preview'));
  await capture('report/form-unsigned');
  await app.press(t('signature:field.useSaved'));
  await capture('signature/reuse');
  await app.pressInSheet(t('signature:reuse.confirm'));
  await capture('report/form-signed');
  await finalizeForm(app);
  await openTab(app, 'details');
  await expect(app.getButton(/^WRN-/)).toBeVisible();
  await capture('report/details');
});

test('signature requests of a sworn officer', async ({
  app,
  capture,
  server,
}) => {
  const { t } = app;
  await returnRequest(server, await sendRequest(server));
  await sendRequest(server);
  await app.signIn('sworn');
  await app.pressRow(t('report:requests.toSign'));
  await capture('report/requests');
  await app.pressRow(
    new RegExp(`Lucas Moreau.*${t('report:requests.statuses.pending')}`),
  );
  await capture('report/request-to-sign');
  await app.press(t('report:return.open'));
  await app.press(t('report:return.submit'));
  await capture('report/return');
});

test('signature request of its author', async ({ app, capture, server }) => {
  const { t } = app;
  await returnRequest(server, await sendRequest(server));
  await app.signIn('control');
  await app.pressRow(t('report:requests.returned'));
  await app.pressRow(/Lucas Moreau.*A third storey/);
  await capture('report/request-returned');
  await app.press(t('report:request.revise'));
  await capture('report/revision');
  await finalizeForm(app, 'requestSignature');
  await expect(app.getText(t('report:request.sentMessage'))).toBeVisible();
  await capture('report/request-sent');
});

test('compliance report', async ({ app, capture, server }) => {
  const { t } = app;
  await app.signIn('compliance');
  await openForm(app, property, 'newComplianceReport');
  await capture('compliance/form');
  await answerChecklist(app, [1]);
  await app.fill(
    t('compliance:note', { number: 2 }),
    'The east wall is 2.4 m from the boundary.',
  );
  await capture('compliance/form-answered');
  await app.press(t('compliance:addItem'));
  await app.press(t('document:preview'));
  await capture('compliance/form-errors');
  await app.page
    .getByPlaceholder(t('compliance:itemLabelPlaceholder'))
    .fill('Rainwater drainage');
  await answerChecklist(app, [1]);
  await chooseVerdict(app, 'compliant');
  await signForm(app);
  await app.press(t('document:preview'));
  await app.press(t('document:finalize.submit.label'));
  await capture('compliance/contradiction');
  await app.pressInSheet(t('document:finalize.contradiction.confirm'));
  await expect(app.getText(/^CMP-/).first()).toBeVisible();
  const { items } = await server.request('supervisor', 'GET', '/documents');
  await server.request(
    'supervisor',
    'POST',
    `/compliance/${items[0].id}/review`,
    {
      outcome: 'correctionRequested',
      comment: 'A failed setback makes the building non-compliant.',
    },
  );
  await expect(
    app.getText(t('review:outcomes.correctionRequested')),
  ).toBeVisible();
  await capture('compliance/reviewed');
  await openTab(app, 'details');
  await capture('compliance/details');
  await app.start();
  await app.pressRow(t('home:filters.followUps'));
  await capture('compliance/to-correct');
});
