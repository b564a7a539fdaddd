import { expect, test } from '../harness';

test.use({ seed: 'logins' });

test('Sign-in', async ({ app, capture }) => {
  await expect(app.getButton(app.t('signIn:signIn'))).toBeVisible();
  await capture('signIn/default');

  await app.chooseLogin('noProfile');
  await expect(app.getText(app.t('problem:no_officer_profile'))).toBeVisible();
  await capture('signIn/no-profile');

  await app.setDevice({ isAirplaneMode: true });
  await capture('signIn/offline');
});

test('local data that does not open', async ({ app, capture }) => {
  await app.setDevice({ isDiskFull: true });
  await app.chooseLogin('control');
  await expect(app.getText(app.t('signIn:storageFailure.title'))).toBeVisible();
  await capture('signIn/storage-failure');
});
