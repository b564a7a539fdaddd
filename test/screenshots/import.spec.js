import { IRREGULAR_REGISTER_LINES } from '../fixtures/registerFiles';
import { expect, test } from '../harness';
import {
  answerQuestions,
  checkImportFile,
  chooseImportFile,
  createCsvFile,
  importRegister,
  openImport,
  openOverview,
  startImport,
  waitForImport,
} from '../harness/importSteps';

const CLEAN_LINES = ['parcel,address,lat,lon', 'ZK-1,3 Mill Street,43.3,5.37'];

test.use({ seed: 'logins' });

test.beforeEach(async ({ app }) => {
  await app.signIn('supervisor');
  await openOverview(app);
});

async function waitForText(app, key, options) {
  await expect(app.getText(app.t(key, options)).first()).toBeVisible();
}

/** Answers the app's polling with `members`, since a small import ends too soon to be seen. */
function replaceImportState(page, members) {
  return page.route(/\/imports\/[\w-]+$/, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...members };
    await route.fulfill({ response, json });
  });
}

test('an irregular register, from the file to the pins', async ({
  app,
  capture,
  page,
}) => {
  await openImport(app);
  await capture('import/start');

  await chooseImportFile(
    app,
    createCsvFile(IRREGULAR_REGISTER_LINES, 'latin1'),
  );
  await waitForText(app, 'import:encoding.question');
  await capture('import/encoding');

  await app.pressRow(app.t('import:encoding.names.windows-1252'));
  await waitForText(app, 'import:source.headerRow');
  await capture('import/columns');

  await app.pressRow(`${app.t('import:fields.parcelRef')}, `);
  await waitForText(app, 'import:columns.joinHint');
  await capture('import/columns-join');
  await app.pressInSheet(app.t('actions.done'));

  await checkImportFile(app);
  await waitForText(app, 'import:questions.explanation');
  await capture('import/questions');

  await answerQuestions(app);
  await waitForText(app, 'import:check.ready.title');
  await capture('import/check');
  await app.getText('PC-24-005').scrollIntoViewIfNeeded();
  await capture('import/check-samples');

  await app.pressRow(app.t('import:problems.codes.point_distant.title'));
  await waitForText(app, 'import:problems.codes.point_distant.advice');
  await capture('import/problem');
  await page.keyboard.press('Escape');

  await replaceImportState(page, {
    state: 'running',
    progress: { phase: 'saving', percent: 62 },
  });
  await startImport(app, 5);
  await waitForText(app, 'import:progress.phases.saving');
  await capture('import/progress');

  await page.unrouteAll({ behavior: 'wait' });
  await waitForImport(app);
  await capture('import/result');

  await app.pressRow(app.t('import:result.unpinned', { count: 2 }));
  await expect(app.getText('12 chemin Vert')).toBeVisible();
  await capture('import/unpinned');
});

test('files that cannot be imported', async ({ app, capture }) => {
  await openImport(app);
  await chooseImportFile(
    app,
    createCsvFile([
      'parcel,address',
      'A-1,"3 Mill Street',
      'A-2,4 Mill Street',
    ]),
  );
  await waitForText(app, 'import:failure.title');
  await capture('import/unreadable');

  await app.press(app.t('import:failure.goBack'));
  await chooseImportFile(
    app,
    createCsvFile(['SMP,DIRECCION', '013-008,MILLER 3391']),
  );
  await checkImportFile(app);
  await waitForText(app, 'import:columns.missing.parcelRef');
  await capture('import/columns-missing');
});

test('a second run, and nothing to pin', async ({ app, capture }) => {
  await importRegister(app, CLEAN_LINES);
  await app.pressRow(app.t('overview:attention.unpinnedProperties.title'));
  await waitForText(app, 'import:unpinned.emptyTitle');
  await capture('import/unpinned-empty');

  await app.goBack();
  await openImport(app);
  await chooseImportFile(app, createCsvFile(CLEAN_LINES));
  await checkImportFile(app);
  await waitForText(app, 'import:check.upToDate.title');
  await capture('import/up-to-date');
});

test('a failed import', async ({ app, capture, page }) => {
  await replaceImportState(page, {
    state: 'failed',
    problem: { status: 409, code: 'import_register_changed' },
  });
  await openImport(app);
  await chooseImportFile(app, createCsvFile(CLEAN_LINES));
  await checkImportFile(app);
  await startImport(app, 1);
  await waitForText(app, 'import:progress.failed');
  await capture('import/failed');
});
