import { expect, test } from '../harness';

test('sign-in and Home', async ({ app, capture }) => {
  await expect(app.getButton(app.t('signIn:signIn'))).toBeVisible();
  await capture('signIn/default');
  await app.signIn('sworn');
  await capture('home/assigned');
  await app.pressOption(app.t('home:views.map'));
  await capture('home/map');
  await app.pressRow('18 Acacia Avenue');
  await capture('home/map-selected');
  await app.press(app.t('actions.open'));
  await capture('property/expired');
});
