import { expect, test } from '../harness';

test.use({ seed: 'logins' });

test.beforeEach(async ({ app }) => {
  await app.signIn('supervisor');
  await app.press('Add property');
});

test('a suggestion fills the address and places the pin', async ({
  app,
  server,
}) => {
  const { items } = await server.request(
    'supervisor',
    'GET',
    '/geocode?q=18+Acacia+Avenue',
  );
  await app.fill('Address', '18 acaica av');

  await app.pressRow('18 Acacia Avenue');

  await expect(app.getInput('Address')).toHaveValue('18 Acacia Avenue');
  await expect(app.getInput('Latitude')).toHaveValue(String(items[0].lat));
  await expect(app.getInput('Longitude')).toHaveValue(String(items[0].lon));
});

test('an unknown house number is kept, and the suggestion says that the pin is on the street', async ({
  app,
}) => {
  await app.fill('Address', '999 acacia avenue');

  await app.pressRow('No. 999 is not on the map');

  await expect(app.getInput('Address')).toHaveValue('999 Acacia Avenue');
});

test('dismissing the suggestions keeps the typed text', async ({ app }) => {
  await app.fill('Address', 'Behind Acacia Avenue');

  await app.press('Keep my text');

  await expect(app.getText('© OpenStreetMap contributors')).toBeHidden();
  await expect(app.getInput('Address')).toHaveValue('Behind Acacia Avenue');
});

test('offline, the field says that there are no suggestions', async ({
  app,
}) => {
  await app.setDevice({ isAirplaneMode: true });

  await app.fill('Address', '18 Acacia Avenue');

  await expect(app.getText('Suggestions are unavailable')).toBeVisible();
});
