import { expect, test } from '../harness';
import { finalizeForm, openForm } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('Profile', async ({ app, capture }) => {
  await app.signIn('sworn');
  await app.openProfile();
  await capture('profile/default');

  await app.press(app.t('profile:signature.add'));
  await app.press(app.t('signature:profile.draw'));
  await app.drawSignature();
  await app.pressInSheet(app.t('actions.done'));
  await app.goBack();
  await expect(app.getButton(app.t('profile:signature.replace'))).toBeVisible();
  await capture('profile/signature');
});

test('sign-out with unsent work', async ({ app, capture, server }) => {
  const property = await server.createProperty();
  await app.signIn('sworn');
  await app.setDevice({ isAirplaneMode: true });
  await openForm(app, property, 'newSummons');
  await finalizeForm(app);
  await expect(app.getText(/PROV-/).first()).toBeVisible();
  await app.start();
  await app.openProfile();
  await app.press(app.t('profile:signOut.action'));
  await capture('profile/sign-out');
});
