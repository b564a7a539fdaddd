import { expect, test } from '../harness';
import {
  finalizeForm,
  getCaseHistory,
  openForm,
} from '../harness/documentSteps';

const SIGN_IN_LABEL = 'Sign in with your organisation';

test.use({ seed: 'logins' });

async function issueWarningOffline(app, server) {
  const property = await server.createProperty();
  await app.signIn('control');
  await app.setDevice({ isAirplaneMode: true });
  await openForm(app, property, 'newSummons');
  await finalizeForm(app);
  await expect(app.getButton('Print')).toBeVisible();
  await app.start();
  await expect(app.getText('Offline · 1')).toBeVisible();
  return property;
}

test('an account without an officer profile is told to contact a supervisor', async ({
  app,
}) => {
  await app.chooseLogin('noProfile');

  await expect(
    app.getText('No officer profile; contact your supervisor.'),
  ).toBeVisible();
  await expect(app.getButton(SIGN_IN_LABEL)).toBeEnabled();
});

test('a stored session opens the register offline', async ({ app, server }) => {
  const property = await server.createProperty({ assignedTo: ['control'] });
  await app.signIn('control');

  await app.setDevice({ isAirplaneMode: true });
  await app.start();

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText(property.address)).toBeVisible();
});

test('a 401 returns to Sign-in and keeps the drafts', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  const requestPromise = page.waitForRequest(request =>
    Boolean(request.headers().authorization),
  );
  await app.signIn('control');
  const { authorization } = (await requestPromise).headers();
  await openForm(app, property, 'newSummons');
  await app.fill('Observations', 'Third storey under way');
  await expect(app.getText('Draft saved')).toBeVisible();

  await fetch(`${server.url}/auth/session`, {
    method: 'DELETE',
    headers: { authorization },
  });
  await app.start();
  await expect(app.getText('Your session has ended')).toBeVisible();
  await app.signIn('control');

  await expect(app.getButton('Drafts 1')).toBeVisible();
});

test('sign-out with an empty outbox asks nothing and survives a restart', async ({
  app,
}) => {
  await app.signIn('control');

  await app.signOut();
  await app.start();

  await expect(app.getButton(SIGN_IN_LABEL)).toBeVisible();
});

test('sign-out with unsent work can be cancelled', async ({ app, server }) => {
  await issueWarningOffline(app, server);

  await app.openProfile();
  await app.press('Sign out');
  await expect(app.getSheet()).toContainText('1 item has not been sent');
  await app.pressInSheet('Stay signed in');

  await expect(app.getText('1 item to send')).toBeVisible();
});

test('work that was unsent at sign-out is sent when its author returns', async ({
  app,
  server,
}) => {
  const property = await issueWarningOffline(app, server);
  const listDocuments = async () =>
    (await getCaseHistory(server, property)).documents;
  await app.openProfile();
  await app.press('Sign out');
  await app.pressInSheet('Sign out anyway');
  await expect(app.getButton(SIGN_IN_LABEL)).toBeVisible();
  await app.setDevice({ isAirplaneMode: false });

  await app.signIn('sworn');
  expect(await listDocuments()).toEqual([]);
  await app.signOut();
  await app.signIn('control');

  await expect.poll(listDocuments).toHaveLength(1);
});

test('the language chosen on Profile survives a restart', async ({ app }) => {
  await app.signIn('control');
  await app.openProfile();

  await app.pressOption('Français');
  await expect(app.getButton('Se déconnecter')).toBeVisible();
  await app.start();

  await expect(app.getButton('À proximité')).toBeVisible();
});
