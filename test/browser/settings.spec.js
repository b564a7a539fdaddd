import { expect, test } from '../harness';
import { createGalleryFile } from '../harness/documentSteps';
import { chooseInSheet } from '../harness/importSteps';
import { openManagement } from '../harness/supervisorSteps';

test.use({ seed: 'logins' });

test.beforeEach(({ app }) => openManagement(app, 'settings'));

const fetchSettings = server =>
  server.request('supervisor', 'GET', '/settings');

async function saveSettings(app, server) {
  await app.press('Save');
  await expect(app.getText('Settings saved')).toBeVisible();
  return fetchSettings(server);
}

test("the organisation's details are saved", async ({ app, server }) => {
  await app.pressRow('City of Port-Lumière');

  await app.fill('Name', 'Ville d’Abidjan');
  await app.fill('Contact lines', 'Urbanisme\n\n Plateau ');
  await app.pressRow('Time zone, ');
  await app.fill('Search for a large city', 'abid');
  await chooseInSheet(app, 'Africa/Abidjan');
  await app.pressOption('Français');

  expect(await saveSettings(app, server)).toMatchObject({
    name: 'Ville d’Abidjan',
    contactLines: ['Urbanisme', 'Plateau'],
    timeZone: 'Africa/Abidjan',
    documentLanguage: 'fr',
  });
});

test('a JPEG logo is saved as a PNG', async ({ app, server }) => {
  await app.pressRow('City of Port-Lumière');

  await app.chooseFiles(
    () => app.press('Choose an image'),
    await createGalleryFile(),
  );
  await expect(app.getButton('Remove')).toBeVisible();

  const actual = await saveSettings(app, server);
  expect(actual.logoUrl).toMatch(/^data:image\/png;base64,/);
});

test('a reason is added with its legal reference', async ({ app, server }) => {
  await app.press('Add a reason');

  await app.fill('Reason', 'Missing site board');
  await app.fill('Legal reference', 'By-law 12');

  const actual = await saveSettings(app, server);
  expect(actual.reasons.at(-1)).toMatchObject({
    label: 'Missing site board',
    legalReference: 'By-law 12',
  });
});

test('a reason is removed', async ({ app, server }) => {
  await app.pressRow('setback');

  await app.press('Remove from the list');
  await app.pressInSheet('Remove');

  await expect(app.getText('Settings saved')).toBeVisible();
  const { reasons } = await fetchSettings(server);
  expect(reasons.map(reason => reason.code)).not.toContain('setback');
});

test('a checklist takes one item a line', async ({ app, server }) => {
  await app.press('Add a checklist');

  await app.fill('Name', 'Shop front');
  await app.fill('Items', 'Step-free entrance\nSign within the plot');

  const actual = await saveSettings(app, server);
  expect(actual.checklistTemplates.at(-1)).toEqual({
    name: 'Shop front',
    items: ['Step-free entrance', 'Sign within the plot'],
  });
});

test('the sample of unsaved wording saves nothing', async ({ app, server }) => {
  const expected = await fetchSettings(server);
  await app.press('Notice');
  await app.fill('Right of appeal', 'Appeal within two months.');

  await app.press('See a sample PDF');

  await expect(app.page.getByTestId('pdf-page').first()).toBeVisible();
  expect(await fetchSettings(server)).toEqual(expected);
});

test("saving over a newer revision keeps that revision's other changes", async ({
  app,
  server,
}) => {
  await app.press('Notice');
  await app.fill('Right of appeal', 'Appeal within two months.');
  await server.request('supervisor', 'PUT', '/settings', {
    ...(await fetchSettings(server)),
    name: 'Renamed meanwhile',
  });

  await app.press('Save');
  await app.pressInSheet('Save my changes');

  await expect(app.getText('Settings saved')).toBeVisible();
  expect(await fetchSettings(server)).toMatchObject({
    name: 'Renamed meanwhile',
    wording: { notice: { appeal: 'Appeal within two months.' } },
  });
});
