import { expect, test } from '../harness';
import {
  openFollowUp,
  startDeliveryAttempt,
  startSite,
} from '../harness/caseSteps';
import {
  getCaseHistory,
  issueOnServer,
  openDocument,
  openDrafts,
  openForm,
} from '../harness/documentSteps';
import { changeRole } from '../harness/outboxSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ app, server }) => {
  property = await server.createProperty({ assignedTo: ['sworn'] });
  await app.signIn('sworn');
});

async function fillAndSave(app, label, text) {
  await app.fill(label, text);
  await expect(app.getText('Draft saved')).toBeVisible();
}

/** Restarts the app, and opens the draft once the phone has the server's latest changes. */
async function reopenDraft(app, typeName) {
  await app.start();
  await app.waitForSync();
  await openDrafts(app);
  await app.pressRow(new RegExp(`^${typeName}`));
}

test("a visit's draft is deleted from its form", async ({ app }) => {
  await openForm(app, property, 'recordVisit');
  await fillAndSave(app, 'Note', 'Nobody was working.');

  await app.press('Delete draft');
  await app.pressInSheet('Delete');

  await expect(app.getButton('New summons')).toBeVisible();
  await app.start();
  await openDrafts(app);
  await expect(app.getText('No drafts')).toBeVisible();
});

test('a new site offers the draft of an earlier one', async ({ app }) => {
  await startSite(app, 'Behind the mill');
  await expect(app.getText('Draft saved')).toBeVisible();
  await app.goBack();
  await app.pressRow('Report a site');

  await app.pressRow(/^Continue your earlier draft.*Behind the mill/);

  await expect(app.getInput('Address or landmark')).toHaveValue(
    'Behind the mill',
  );
});

test('a delivery attempt is recorded from its earlier draft', async ({
  app,
  server,
}) => {
  const warning = await issueOnServer(server, 'sworn', property);
  await app.start();
  await openFollowUp(app, warning);
  await startDeliveryAttempt(app, 'mailed');
  await fillAndSave(app, 'Tracking number', '1A2345');
  await app.goBack();
  await app.press('Record service');

  await app.pressRow('Continue your earlier draft');
  await expect(app.getInput('Tracking number')).toHaveValue('1A2345');
  await app.press('Record service');

  await expect
    .poll(() => getCaseHistory(server, property))
    .toMatchObject({
      events: [{ documentId: warning.id, trackingNumber: '1A2345' }],
    });
});

test('a role that no longer has the form can read its draft but not preview it', async ({
  app,
  server,
}) => {
  await openForm(app, property, 'newSummons');
  await fillAndSave(app, 'Observations', 'Three storeys.');

  await changeRole(server, 'sworn', 'compliance');
  await reopenDraft(app, 'Warning');

  await expect(app.getText('Your role no longer allows this')).toBeVisible();
  await expect(app.getInput('Observations')).toHaveValue('Three storeys.');
  await expect(app.getButton('Preview')).toBeDisabled();
});

test('the draft of a Work Stoppage Order needs another type once its author is not sworn', async ({
  app,
  server,
}) => {
  await openForm(app, property, 'newSummons');
  await app.pressOption('Work Stoppage Order');
  await expect(app.getText('Draft saved')).toBeVisible();
  await changeRole(server, 'sworn', 'control');
  await reopenDraft(app, 'Work Stoppage Order');
  await expect(app.getText('Work Stoppage Order')).toBeHidden();

  await app.press('Preview');

  await expect(
    app.getText('Choose a type that your role can issue'),
  ).toBeVisible();
});

test('the draft of a correction warns that the original has since been corrected', async ({
  app,
  server,
}) => {
  const warning = await issueOnServer(server, 'sworn', property);
  await app.start();
  await openDocument(app, warning);
  await app.press('Create correction');
  await fillAndSave(app, 'Recipient', 'Camille Leroux');

  await issueOnServer(server, 'control', property, {
    correctedDocumentId: warning.id,
  });
  await reopenDraft(app, 'Warning');

  await expect(app.getText('has since been corrected')).toBeVisible();
});
