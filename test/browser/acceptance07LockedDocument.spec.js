import { expect, test } from '../harness';
import { issueOnServer, openDocument, openTab } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('an issued summons has locked fields and offers a correction', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  const summons = await issueOnServer(server, 'control', property, {
    observations: 'Three storeys.',
  });
  await app.signIn('control');
  await openDocument(app, summons);

  await openTab(app, 'details');
  await app.getText('Three storeys.').click();
  await page.keyboard.type('Edited');

  await expect(app.getText(/^Locked$/)).toBeVisible();
  await expect(app.getText('Three storeys.')).toHaveText('Three storeys.');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(app.getButton('Create correction')).toBeEnabled();
});
