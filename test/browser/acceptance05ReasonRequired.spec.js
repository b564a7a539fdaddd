import { expect, test } from '../harness';
import { getCaseHistory, openDrafts, openForm } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('previewing a summons with no reason shows an error and saves nothing', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  await server.createPermit(property);
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.fill('Observations', 'Scaffolding on the pavement.');

  await app.press('Preview');

  await expect(app.getText('Choose at least one reason')).toBeVisible();
  await app.start();
  await openDrafts(app);
  await expect(app.getText('No drafts')).toBeVisible();
  expect((await getCaseHistory(server, property)).documents).toEqual([]);
});
