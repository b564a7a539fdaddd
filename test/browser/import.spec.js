import { IRREGULAR_REGISTER_LINES } from '../fixtures/registerFiles';
import { expect, test } from '../harness';
import {
  answerQuestions,
  checkImportFile,
  chooseImportFile,
  chooseInSheet,
  createCsvFile,
  importRegister,
  openImport,
  openOverview,
  startImport,
  waitForImport,
} from '../harness/importSteps';

test.use({ seed: 'logins' });

test.beforeEach(async ({ app }) => {
  await app.signIn('supervisor');
  await openOverview(app);
});

async function checkIrregularRegister(app) {
  await openImport(app);
  await chooseImportFile(
    app,
    createCsvFile(IRREGULAR_REGISTER_LINES, 'latin1'),
  );
  await app.pressRow('Western European (Windows)');
  await checkImportFile(app);
  await answerQuestions(app);
  await expect(app.getText('Nothing is saved yet')).toBeVisible();
}

test('a file in a code page imports with the answers given', async ({
  app,
  server,
}) => {
  await checkIrregularRegister(app);
  await startImport(app, 5);
  await waitForImport(app);

  expect(await server.findProperty('ZK 0012')).toMatchObject({
    address: '3 rue du Marché',
    ownerName: 'Chloé Lefèvre',
    surfaceM2: 1412.5,
    permits: [
      { status: 'granted', issuedOn: '2024-04-03', expiresOn: '2027-04-03' },
    ],
  });
});

test('the rejected rows are shared with their causes', async ({ app }) => {
  await checkIrregularRegister(app);

  await app.press('Download the rejected rows');

  await expect.poll(() => app.getSharedItems()).toHaveLength(1);
  const [item] = await app.getSharedItems();
  const actual = String(await app.readSharedFile(item));
  expect(actual).toContain('9,Adresse: the value is missing,ZK,0017');
  expect(actual).toContain('10,Date de délivrance: the date is unreadable');
});

test('a suggested status can be changed on the dry run', async ({ app }) => {
  await checkIrregularRegister(app);

  await app.pressRow(/^En instruction/);
  await chooseInSheet(app, 'No permit');

  await expect(app.getText('3 new')).toBeVisible();
});

test('columns are joined in the order in which they are ticked', async ({
  app,
}) => {
  await openImport(app);
  await chooseImportFile(
    app,
    createCsvFile(['SMP,ALTURA,CALLE', '013-008,3391,MILLER']),
  );
  await app.pressRow('Parcel reference, ');
  await app.pressOption('SMP');
  await app.pressInSheet('Done');
  await app.pressRow('Address, ');
  await app.pressOption('CALLE');
  await app.pressOption('ALTURA');
  await app.pressInSheet('Done');

  await checkImportFile(app);

  await expect(app.getText('Parcel 013-008')).toBeVisible();
  await expect(app.getText(/^MILLER 3391$/)).toBeVisible();
});

test('a pinned property leaves the list of properties to pin', async ({
  app,
}) => {
  await importRegister(app, ['parcel,address', 'ZK-10,9 Nowhere Lane']);
  await app.pressRow('Properties to pin');
  await app.pressRow('9 Nowhere Lane');

  await app.fill(app.t('property:fields.lat'), '43.3');
  await app.fill(app.t('property:fields.lon'), '5.37');
  await app.press('Save');

  await expect(app.getText('Every property is on the map')).toBeVisible();
});

test('the result of an import can be opened again', async ({ app }) => {
  await importRegister(app, ['parcel,address', 'ZK-10,9 Nowhere Lane']);
  await openImport(app);

  await app.pressRow('register.csv');

  await expect(app.getText('1 property to pin')).toBeVisible();
});

test('imported zones are offered as filters on Overview', async ({ app }) => {
  await importRegister(app, ['parcel,address,zone', 'ZK-10,9 Nowhere Lane,UC']);

  await app.pressRow('All zones');

  await expect(app.getSheet().getByRole('radio', { name: 'UC' })).toBeVisible();
});

test('leaving a changed mapping asks first', async ({ app }) => {
  await openImport(app);
  await chooseImportFile(app, createCsvFile(['SMP,CALLE', '013-008,MILLER']));
  await app.pressRow('Parcel reference, ');
  await app.pressOption('SMP');
  await app.pressInSheet('Done');

  await app.goBack();

  await expect(app.getSheet()).toContainText('Discard your changes?');
});
