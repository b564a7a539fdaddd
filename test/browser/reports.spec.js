import { expect, test } from '../harness';
import {
  finalizeForm,
  getCaseHistory,
  issueOnServer,
  openDocument,
  openForm,
  signForm,
  takePhoto,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty();
});

const listDocuments = async server =>
  (await getCaseHistory(server, property)).documents;

function requestCorrection(server, { id }) {
  return server.request('supervisor', 'POST', `/compliance/${id}/review`, {
    outcome: 'correctionRequested',
    comment: 'Check the drainage.',
  });
}

async function switchOfficer(app, login) {
  await app.start();
  await app.waitForSync();
  await app.signOut();
  await app.signIn(login);
}

test('a report is sent for signature, returned, revised and signed', async ({
  app,
  server,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newReport');
  await app.fill('Findings', 'A wall is built on the boundary.');
  await app.press('Add photo');
  await takePhoto(app, 'The wall');
  await finalizeForm(app, 'requestSignature');
  await expect(app.getText('A sworn officer will sign it')).toBeVisible();

  await switchOfficer(app, 'sworn');
  await app.pressRow('To sign');
  await app.pressRow(/Unsigned/);
  await app.press('Return with a comment');
  await app.fill('Comment', 'Add the height of the wall.');
  await app.press('Return to the author');
  await expect(app.getText('Returned by Awa Diallo')).toBeVisible();

  await switchOfficer(app, 'control');
  await app.pressRow('Returned');
  await app.pressRow(/Lucas Moreau.*Returned/);
  await app.press('Edit as a draft');
  await app.fill('Findings', 'A 3 m wall is built on the boundary.');
  await finalizeForm(app, 'requestSignature');
  await expect(app.getText('A sworn officer will sign it')).toBeVisible();

  await switchOfficer(app, 'sworn');
  await app.pressRow('To sign');
  await app.pressRow(/Unsigned/);
  await signForm(app);
  await finalizeForm(app);

  await expect
    .poll(() => listDocuments(server))
    .toMatchObject([
      {
        number: expect.stringMatching(/^RPT-\d{4}-00001$/),
        findings: 'A 3 m wall is built on the boundary.',
        officer: { fullName: 'Awa Diallo' },
        preparedBy: { fullName: 'Lucas Moreau' },
        photos: [{ caption: 'The wall' }],
        photosComplete: true,
      },
    ]);
});

test('a saved signature goes on a report after a confirmation', async ({
  app,
  server,
}) => {
  const summons = await issueOnServer(server, 'sworn', property);
  await app.signIn('sworn');
  await app.openProfile();
  await app.pressRow(/my signature/);
  await app.press('Draw my signature');
  await app.drawSignature();
  await app.pressInSheet('Done');
  await app.start();
  await openForm(app, property, 'newReport');
  await app.fill('Findings', 'A wall is built on the boundary.');
  await app.pressOption(summons.number);

  await app.press('Use my signature');
  await app.pressInSheet('Sign this report');
  await finalizeForm(app);

  const { signatureUrl } = await server.request('sworn', 'GET', '/me');
  await expect
    .poll(() => listDocuments(server))
    .toContainEqual(
      expect.objectContaining({
        type: 'report',
        signatureUrl,
        summonsIds: [summons.id],
      }),
    );
});

test("the author of a compliance report sees the supervisor's comment", async ({
  app,
  server,
}) => {
  const report = await issueOnServer(server, 'compliance', property, {
    type: 'compliance',
  });
  await app.signIn('compliance');
  await openDocument(app, report);

  await requestCorrection(server, report);

  await app.pressRow(app.t('review:outcomes.correctionRequested'));
  await expect(app.getText('Check the drainage.')).toBeVisible();
});

test('a report stays in Follow-ups until its requested correction is submitted', async ({
  app,
  server,
}) => {
  const report = await issueOnServer(server, 'compliance', property, {
    type: 'compliance',
  });
  await requestCorrection(server, report);
  await app.signIn('compliance');
  await app.setDevice({ isAirplaneMode: true });
  await app.pressRow(/^Follow-ups/);
  await app.pressRow('Correction requested');

  await app.press('Create correction');
  await signForm(app);
  await finalizeForm(app, 'submit');
  await expect(app.getText(/^Submitted as PROV-/)).toBeVisible();
  await app.goBack();
  await app.goBack();

  await expect(app.getText('Nothing to follow up')).toBeVisible();
});
