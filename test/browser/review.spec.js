import { expect, test } from '../harness';
import { issueOnServer, openDocument } from '../harness/documentSteps';
import {
  createRefusal,
  issueWithClockSkew,
  openAttentionList,
} from '../harness/supervisorSteps';

test.use({ seed: 'logins' });

async function submitReport(server) {
  return issueOnServer(server, 'compliance', await server.createProperty(), {
    type: 'compliance',
  });
}

test('a reviewed report leaves the queue', async ({ app, server }) => {
  const report = await submitReport(server);
  await openAttentionList(app, 'reportsToReview');
  await app.pressRow(report.number);

  await app.press('Review this report');
  await app.pressOption('Accepted');
  await app.press('Mark as reviewed');

  await expect(app.getButton('Accepted')).toBeVisible();
  await app.goBack();
  await expect(app.getText('Nothing to review')).toBeVisible();
});

test('the author sees the review without refreshing', async ({
  app,
  server,
}) => {
  const report = await submitReport(server);
  await app.signIn('compliance');
  await openDocument(app, report);

  await server.request(
    'supervisor',
    'POST',
    `/compliance/${report.id}/review`,
    {
      outcome: 'correctionRequested',
      comment: 'Add the height of the roof.',
    },
  );

  await app.pressRow('Correction requested');
  await expect(app.getText('Add the height of the roof.')).toBeVisible();
});

test('a refused document is listed with its cause', async ({ app, server }) => {
  await createRefusal(server, await server.createProperty());
  await openAttentionList(app, 'refusals');

  await app.pressRow('Work Stoppage Order');

  await expect(app.getText(app.t('problem:role_forbidden'))).toBeVisible();
});

test('a document from a skewed clock is listed', async ({ app, server }) => {
  const summons = await issueWithClockSkew(
    server,
    await server.createProperty(),
  );
  await openAttentionList(app, 'flaggedDocuments');

  await app.pressRow(summons.number);

  await expect(app.getText(/Clock 2.h ahead/).first()).toBeVisible();
});
