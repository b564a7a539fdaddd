import { expect, test } from '../harness';
import { issueOnServer } from '../harness/documentSteps';
import { chooseInSheet } from '../harness/importSteps';
import { changeRole } from '../harness/outboxSteps';
import {
  createOfficers,
  inviteOfficer,
  openManagement,
} from '../harness/supervisorSteps';

test.use({ seed: 'logins' });

const NEW_OFFICER = {
  fullName: 'Inès Martin',
  email: 'ines.martin@aplomb.test',
  badgeNo: 'C-0300',
};

async function getAssignedAddresses(server, login) {
  const { items } = await server.request(
    login,
    'GET',
    '/properties?assigned=me',
  );
  return items.map(property => property.address).sort();
}

test('an invitation is mailed to the new officer', async ({ app, server }) => {
  await openManagement(app, 'officers');

  await inviteOfficer(app, NEW_OFFICER);

  await expect(app.getButton(/Inès Martin.*Invited/)).toBeVisible();
  await server.requestDevRoute('POST', '/dev/jobs');
  await expect
    .poll(async () => {
      const { items } = await server.requestDevRoute('GET', '/dev/mail');
      return items.flatMap(mail => mail.to);
    })
    .toContain(NEW_OFFICER.email);
});

test('an email in use is reported beside its field', async ({ app }) => {
  await openManagement(app, 'officers');

  await inviteOfficer(app, { ...NEW_OFFICER, email: 'sworn@aplomb.test' });

  await expect(app.getText('Another officer has this email')).toBeVisible();
});

test('a new role applies to the next request', async ({ app, server }) => {
  await server.getSession('control');
  await openManagement(app, 'officers');
  await app.pressRow('Lucas Moreau');

  await app.press('Edit');
  await app.pressOption('Sworn officer');
  await app.press('Save');

  await expect(app.getText('Officer saved')).toBeVisible();
  const actual = await server.request('control', 'GET', '/me');
  expect(actual.role).toBe('sworn');
});

test("an edit saved over another supervisor's keeps both", async ({
  app,
  server,
}) => {
  await openManagement(app, 'officers');
  await app.pressRow('Lucas Moreau');
  await app.press('Edit');
  await app.fill('Badge number', 'C-9000');
  await changeRole(server, 'control', 'sworn');

  await app.press('Save');
  await app.pressInSheet('Close');
  await app.press('Save');

  await expect(app.getText('Officer saved')).toBeVisible();
  const actual = await server.request('control', 'GET', '/me');
  expect(actual).toMatchObject({ role: 'sworn', badgeNo: 'C-9000' });
});

async function deactivateOfficer(app, fullName) {
  await openManagement(app, 'officers');
  await app.pressRow(fullName);
  await app.press('Deactivate this officer');
  await app.pressInSheet('Deactivate');
}

test('a deactivated officer gets 401', async ({ app, server }) => {
  await server.getSession('sworn');

  await deactivateOfficer(app, 'Awa Diallo');

  await expect(app.getButton('Reactivate this officer')).toBeVisible();
  await expect(server.request('sworn', 'GET', '/me')).rejects.toThrow('401');
});

test("a deactivated officer's documents remain", async ({ app, server }) => {
  const summons = await issueOnServer(
    server,
    'sworn',
    await server.createProperty(),
  );

  await deactivateOfficer(app, 'Awa Diallo');

  await expect(app.getButton('Reactivate this officer')).toBeVisible();
  const actual = await server.request(
    'supervisor',
    'GET',
    `/documents/${summons.id}`,
  );
  expect(actual.number).toBe(summons.number);
});

test('the last supervisor cannot be deactivated', async ({ app }) => {
  await deactivateOfficer(app, 'Nadia Haddad');

  await expect(app.getSheet()).toContainText(app.t('problem:last_supervisor'));
});

test('a revoked device gets 401', async ({ app, server }) => {
  const { profile } = await server.getSession('control');
  const { devices } = await server.request(
    'supervisor',
    'GET',
    `/officers/${profile.id}`,
  );
  await openManagement(app, 'officers');
  await app.pressRow('Lucas Moreau');

  await app.pressRow(devices[0].model);
  await app.pressInSheet('Revoke');

  await expect(app.getText('Device revoked')).toBeVisible();
  await expect(server.request('control', 'GET', '/me')).rejects.toThrow('401');
});

test('a zone is assigned to an officer', async ({ app, server }) => {
  await server.createProperty({ address: '1 North Road', zone: 'UA' });
  await server.createProperty({ address: '2 South Road', zone: 'UB' });
  await openManagement(app, 'assignments');

  await app.pressRow('Zone UA');
  await app.pressInSheet('Assign to an officer');
  await chooseInSheet(app, 'Lucas Moreau');

  await expect(
    app.getButton(/Zone UA.*Lucas Moreau.*All assigned/),
  ).toBeVisible();
  expect(await getAssignedAddresses(server, 'control')).toEqual([
    '1 North Road',
  ]);
});

test('a zone can be removed only from the officers who cover it', async ({
  app,
  server,
}) => {
  await server.createProperty({ zone: 'UA', assignedTo: ['control'] });
  await server.createProperty({ zone: 'UB', assignedTo: ['sworn'] });
  await openManagement(app, 'assignments');

  await app.pressRow('Zone UA');
  await app.pressInSheet('Remove from an officer');

  await expect(app.getSheet().getByRole('radio')).toHaveText([/Lucas Moreau/]);
});

test("an officer's properties move to another", async ({ app, server }) => {
  await server.createProperty({
    address: '1 North Road',
    assignedTo: ['control'],
  });
  await openManagement(app, 'officers');
  await app.pressRow('Lucas Moreau');
  await app.pressRow('Assigned properties');

  await app.press('Move all to another officer');
  await app.getSheet().getByRole('radio', { name: 'Awa Diallo' }).click();
  await app.pressInSheet('Move');

  await expect(app.getText('No assigned properties')).toBeVisible();
  expect(await getAssignedAddresses(server, 'sworn')).toEqual(['1 North Road']);
});

test('a long choice of officers narrows by search', async ({ app, server }) => {
  await createOfficers(server, 12);
  await server.createProperty({ zone: 'UA' });
  await openManagement(app, 'assignments');
  await app.pressRow('Zone UA');
  await app.pressInSheet('Assign to an officer');

  await app.getSheet().getByRole('searchbox').fill('helene');

  await expect(app.getSheet().getByRole('radio')).toHaveText([/Hélène Okafor/]);
});

test("a property unassigned on its form leaves the officer's list", async ({
  app,
  server,
}) => {
  await server.createProperty({
    address: '1 North Road',
    assignedTo: ['control'],
  });
  await openManagement(app, 'officers');
  await app.pressRow('Lucas Moreau');
  await app.pressRow('Assigned properties');
  await app.pressRow('1 North Road');
  await app.pressInSheet('Open');

  await app.press('Edit property');
  await app.pressRow('Assigned officers, ');
  await app.pressOption('Lucas Moreau');
  await app.pressInSheet('Done');
  await app.press('Save');
  await expect(app.getText(app.t('property:form.saved'))).toBeVisible();
  await app.goBack();

  await expect(app.getText('No assigned properties')).toBeVisible();
});
