import { expect, test } from '../harness';
import { getCaseHistory, openDrafts, openForm } from '../harness/documentSteps';
import { changeRole, issueSummons, openOutbox } from '../harness/outboxSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ app, server }) => {
  property = await server.createProperty();
  await app.signIn('sworn');
});

async function issueRefusedOrder({ app, server }) {
  await app.setDevice({ isAirplaneMode: true });
  await issueSummons(app, property, { type: 'stoppage' });
  await changeRole(server, 'sworn', 'control');
  await app.setDevice({ isAirplaneMode: false });
  await openOutbox(app);
  await expect(app.getText('Your role does not allow this.')).toBeVisible();
}

test('Retry sends a refused document once its cause is fixed', async ({
  app,
  page,
  server,
}) => {
  await issueRefusedOrder({ app, server });
  await changeRole(server, 'sworn', 'sworn');

  await app.press('Retry');

  await expect(page.getByRole('button', { name: /^WSO-/ })).toContainText(
    'Synced',
  );
});

test('a refused document is copied to a new draft, and is no longer retried', async ({
  app,
  server,
}) => {
  await issueRefusedOrder({ app, server });

  await app.press('Copy to a new draft');
  await app.pressInSheet('Copy to a new draft');

  await expect(app.getInput(app.t('summons:recipient'))).toHaveValue(
    property.ownerName,
  );
  await app.goBack();
  await expect(app.getText('Not sent')).toBeVisible();
  await expect(app.getButton('Retry')).toHaveCount(0);
});

test('work issued offline survives a restart and syncs with no tap', async ({
  app,
  server,
}) => {
  await app.setDevice({ isAirplaneMode: true });
  await issueSummons(app, property, { photoCount: 1 });

  await app.start();
  await app.setDevice({ isAirplaneMode: false });
  await app.waitForSync();

  expect((await getCaseHistory(server, property)).documents).toMatchObject([
    { photosComplete: true },
  ]);
});

test('a draft is deleted after a confirmation', async ({ app }) => {
  await openForm(app, property, 'newSummons');
  await app.fill(app.t('summons:observations'), 'Three storeys.');
  await app.goBack();
  await app.goBack();
  await openDrafts(app);

  await app.press('Delete draft: Warning');
  await app.pressInSheet('Delete');

  await expect(app.getText('No drafts')).toBeVisible();
});
