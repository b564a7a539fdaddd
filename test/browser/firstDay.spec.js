import { expect, test } from '../harness';
import { finalizeForm, openForm } from '../harness/documentSteps';
import { importRegister, openOverview } from '../harness/importSteps';
import { inviteOfficer, openManagement } from '../harness/supervisorSteps';

test.use({ seed: 'supervisor' });

test('from an empty database, an invited officer issues a Warning on an imported property', async ({
  app,
  page,
}) => {
  const email = 'ines.martin@aplomb.test';
  await openManagement(app, 'officers');
  await inviteOfficer(app, { fullName: 'Inès Martin', email, badgeNo: 'C-1' });
  await expect(app.getButton(/Inès Martin/)).toBeVisible();
  await app.goBack();
  await importRegister(app, [
    'Parcel,Address,Owner,Latitude,Longitude',
    'AB-0001,3 Mill Street,Camille Roux,43.3004,5.3704',
  ]);
  await app.goBack();
  await app.signOut();

  await app.press('Sign in with your organisation');
  await page.getByLabel('Another email address').fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await app.waitForSync();
  await openForm(app, { address: '3 Mill Street' }, 'newSummons');
  await finalizeForm(app);

  await expect(
    page.getByRole('heading', { name: /^WRN-\d{4}-00001$/ }),
  ).toBeVisible();
});

test('a completed step leaves "Get started"', async ({ app }) => {
  await app.signIn('supervisor');
  await openOverview(app);
  await app.pressRow('Invite your team');
  await inviteOfficer(app, {
    fullName: 'Inès Martin',
    email: 'ines.martin@aplomb.test',
    badgeNo: 'C-1',
  });
  await expect(app.getButton(/Inès Martin/)).toBeVisible();

  await app.goBack();

  await expect(app.getText('Bring in your properties')).toBeVisible();
  await expect(app.getText('Invite your team')).toBeHidden();
});
