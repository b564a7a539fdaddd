import { expect, test } from '../harness';
import {
  finalizeForm,
  getCaseHistory,
  openDrafts,
  openForm,
  takePhoto,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;

test.beforeEach(async ({ server }) => {
  property = await server.createProperty({ assignedTo: ['control'] });
});

const listDocuments = async server =>
  (await getCaseHistory(server, property)).documents;

async function reopenDraft(app) {
  await openDrafts(app);
  await app.pressRow(new RegExp(`^Warning.*${property.address}`));
}

test('from Home, a Warning is issued and printed in six taps', async ({
  app,
  server,
}) => {
  await app.signIn('control');
  await app.openProfile();
  await app.pressRow('Printer');
  await app.page.getByText('MTP-58').click();
  await expect(app.getText('Connected to MTP-58')).toBeVisible();
  await app.start();

  await app.pressRow(property.address);
  await app.press('New summons');
  await app.press('Preview');
  await app.press('Issue');
  await app.press('Issue now');
  await app.press('Print');

  await expect
    .poll(() => listDocuments(server))
    .toMatchObject([
      {
        type: 'warning',
        state: 'printed',
        reasons: ['no_permit'],
        recipientName: 'Camille Roux',
        deadlineDays: 15,
      },
    ]);
  expect(await app.getPrintJobs()).toMatchObject([
    { text: expect.stringContaining('Camille Roux') },
  ]);
});

test('online, the preview shows the PDF of the draft, and nothing is stored', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');

  await app.press('Preview');

  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await expect(page.getByLabel('Ticket')).toHaveCount(0);
  expect(await listDocuments(server)).toEqual([]);
});

test('Back from an issued summons leads to the property, not to its form', async ({
  app,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await finalizeForm(app);
  await expect(app.getButton('Print')).toBeVisible();

  await app.goBack();

  await expect(app.getButton('New summons')).toBeVisible();
});

test('an untouched form leaves no draft, even after a preview', async ({
  app,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.press('Preview');
  await expect(app.getButton('Issue')).toBeVisible();

  await app.start();

  await openDrafts(app);
  await expect(app.getText('No drafts')).toBeVisible();
});

test('after a kill, the typed text and the confirmed photo are back', async ({
  app,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.fill('Observations', 'Three storeys.');
  await app.press('Add photo');
  await takePhoto(app, 'North side');
  await app.press('Add photo');
  await app.press('Take photo');
  await expect(app.getButton('Use photo')).toBeVisible();

  await app.start();

  await reopenDraft(app);
  await expect(app.getInput('Observations')).toHaveValue('Three storeys.');
  await expect(app.getButton(/^Photo \d/)).toHaveAccessibleName(
    'Photo 1, North side',
  );
});

test('a new summons offers the earlier draft of its property', async ({
  app,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.fill('Observations', 'Three storeys.');
  await expect(app.getText('Draft saved')).toBeVisible();
  await app.goBack();
  await app.press('New summons');

  await app.pressRow('Continue your earlier draft');

  await expect(app.getInput('Observations')).toHaveValue('Three storeys.');
});

test('leaving a summons that has no reason offers to save it', async ({
  app,
  server,
}) => {
  await server.createPermit(property);
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.fill('Observations', 'Three storeys.');

  await app.goBack();
  await app.pressInSheet('Save draft');

  await expect(app.getButton('New summons')).toBeVisible();
  await app.start();
  await reopenDraft(app);
  await expect(app.getInput('Observations')).toHaveValue('Three storeys.');
});

test('with a full disk, the form says that the draft is not saved and keeps the text', async ({
  app,
}) => {
  await app.signIn('control');
  await openForm(app, property, 'newSummons');
  await app.setDevice({ isDiskFull: true });

  await app.fill('Observations', 'Three storeys.');

  await expect(app.getText('Draft not saved')).toBeVisible();
  await expect(app.getInput('Observations')).toHaveValue('Three storeys.');
});
