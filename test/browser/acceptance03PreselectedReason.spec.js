import { expect, test } from '../harness';
import { openForm } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('a summons on a property with no permit has the no-permit reason preselected', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  await app.signIn('control');

  await openForm(app, property, 'newSummons');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /Construction without a valid permit/,
  ]);
});
