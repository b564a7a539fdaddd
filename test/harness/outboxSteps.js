import { expect } from '@playwright/test';
import { finalizeForm, openForm, takePhoto } from './documentSteps';

/** From Home, and back to it. */
export async function issueSummons(
  app,
  property,
  { type = 'warning', photoCount = 0 } = {},
) {
  await openForm(app, property, 'newSummons');
  await app.pressOption(app.t(`documentTypes.${type}`));
  for (let index = 0; index < photoCount; index++) {
    await app.press(app.t('photo:add'));
    await takePhoto(app);
  }
  await finalizeForm(app);
  await expect(app.getButton(app.t('document:print'))).toBeVisible();
  await app.goBack();
  await app.goBack();
}

/** From Home. */
export function openOutbox(app) {
  return app.page.getByTestId('sync-badge').click();
}

/** Gives the officer of `login` another role, as a supervisor would. */
export async function changeRole(server, login, role) {
  const { profile } = await server.getSession(login);
  const path = `/officers/${profile.id}`;
  const { email, fullName, badgeNo, active, revision } = await server.request(
    'supervisor',
    'GET',
    path,
  );
  await server.request('supervisor', 'PUT', path, {
    email,
    fullName,
    badgeNo,
    active,
    revision,
    role,
  });
}
