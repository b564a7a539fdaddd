import { expect, test } from '../harness';
import { openFollowUp } from '../harness/caseSteps';
import {
  finalizeForm,
  getCaseHistory,
  issueOnServer,
  openDocument,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty({ assignedTo: ['sworn'] });
});

const listDocuments = async server =>
  (await getCaseHistory(server, property)).documents;

async function issueEscalatedWarning(server) {
  const warning = await server.issueSummons(property, { daysAgo: 40 });
  const notice = await server.issueSummons(property, {
    type: 'notice',
    escalatedSummonsId: warning.id,
  });
  return { warning, notice };
}

test('a correction is a new document, and the original names it', async ({
  app,
  server,
}) => {
  const original = await issueOnServer(server, 'sworn', property, {
    observations: 'Three storeys.',
  });
  await app.signIn('sworn');
  await openDocument(app, original);

  await app.press('Create correction');
  await app.fill('Recipient', 'Camille Leroux');
  await finalizeForm(app);
  await expect(app.getButton('Print')).toBeVisible();
  await app.goBack();

  await expect(app.getText(/^Corrected by WRN-\d{4}-00002$/)).toBeVisible();
  expect(await listDocuments(server)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        id: original.id,
        recipientName: original.recipientName,
      }),
      expect.objectContaining({
        correctedDocumentId: original.id,
        recipientName: 'Camille Leroux',
        observations: 'Three storeys.',
      }),
    ]),
  );
});

test('the correction of an escalation follows the same summons', async ({
  app,
  server,
}) => {
  const { warning, notice } = await issueEscalatedWarning(server);
  await app.signIn('sworn');
  await openDocument(app, notice);

  await app.press('Create correction');
  await finalizeForm(app);

  await expect
    .poll(() => listDocuments(server))
    .toContainEqual(
      expect.objectContaining({
        correctedDocumentId: notice.id,
        escalatedSummonsId: warning.id,
        flags: [],
      }),
    );
});

test('the correction of an escalated summons lists that escalation instead of offering another', async ({
  app,
  server,
}) => {
  const { warning, notice } = await issueEscalatedWarning(server);
  const correction = await server.issueSummons(property, {
    daysAgo: 20,
    correctedDocumentId: warning.id,
  });
  await app.signIn('sworn');

  await openFollowUp(app, correction);

  await expect(app.getButton(new RegExp(`^${notice.number}`))).toBeVisible();
  await expect(app.getButton('Prepare a Notice')).toBeHidden();
});

test('a lifted order cannot be corrected back into force', async ({
  app,
  server,
}) => {
  const order = await server.issueSummons(property, { type: 'stoppage' });
  await issueOnServer(server, 'sworn', property, {
    type: 'lifting',
    liftedSummonsId: order.id,
    reasonText: 'A permit has been granted.',
  });
  await app.signIn('sworn');

  await openDocument(app, order);

  await expect(app.getText(/^Lifted$/)).toBeVisible();
  await expect(app.getButton('Create correction')).toBeHidden();
});
