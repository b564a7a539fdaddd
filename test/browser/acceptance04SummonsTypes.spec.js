import { expect, test } from '../harness';
import { openForm } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('a control officer is not offered a Work Stoppage Order', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  await app.signIn('control');

  await openForm(app, property, 'newSummons');

  await expect(
    page.getByRole('radiogroup', { name: 'Type' }).getByRole('radio'),
  ).toHaveText(['Warning', 'Notice']);
});
