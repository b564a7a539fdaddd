import { expect, test } from '../harness';
import {
  getCaseHistory,
  openDrafts,
  openForm,
  takePhoto,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

async function startVisit(app, server) {
  const property = await server.createProperty({ progressPct: 20 });
  await app.signIn('compliance');
  await openForm(app, property, 'recordVisit');
  await app.fill('Progress of works', '70');
  await app.press('Add photo');
  await takePhoto(app, 'Roof frame');
  return property;
}

test('a visit updates the progress of its property', async ({
  app,
  server,
}) => {
  const property = await startVisit(app, server);

  await app.press('Record the visit');

  await expect(app.getText('Visit: works at 70%')).toBeVisible();
  await expect
    .poll(() => server.findProperty(property.address))
    .toMatchObject({ progressPct: 70 });
});

test('a visit and its photo survive a restart before it is recorded', async ({
  app,
  server,
}) => {
  const property = await startVisit(app, server);
  await expect(app.getText('1 of 20')).toBeVisible();
  await app.goBack();

  await app.start();
  await openDrafts(app);
  await app.pressRow(/^Visit/);
  await app.press('Record the visit');

  await expect
    .poll(() => getCaseHistory(server, property))
    .toMatchObject({
      events: [{ progressPct: 70 }],
      photos: [{ caption: 'Roof frame' }],
    });
});
