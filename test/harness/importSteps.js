import { expect } from '@playwright/test';

/** Returns a CSV file for the document picker. `encoding` is a Node.js encoding. */
export function createCsvFile(lines, encoding = 'utf8') {
  return {
    name: 'register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  };
}

/** From Home, as a supervisor. */
export function openOverview(app) {
  return app.pressRow(app.t('home:shortcuts.overview'));
}

/** From Overview. */
export function openImport(app) {
  return app.pressRow(app.t('overview:manage.import.title'));
}

/** From the first screen of the import. */
export function chooseImportFile(app, file) {
  return app.chooseFiles(
    () => app.press(app.t('import:start.chooseFile')),
    file,
  );
}

/** From the columns screen: accepts the mapping shown and starts the dry run. */
export function checkImportFile(app) {
  return app.press(app.t('import:columns.submit'));
}

/** From the dry run: applies its `rowCount` accepted rows. */
export async function startImport(app, rowCount) {
  await app.press(app.t('import:check.start', { count: rowCount }));
  await app.pressInSheet(app.t('import:check.confirm'));
}

export function waitForImport(app) {
  return expect(app.getText(app.t('import:result.title'))).toBeVisible({
    timeout: 60000,
  });
}

/**
 * From Overview and back to it: imports CSV `lines`, a header and then rows that
 * are all valid and raise no question.
 */
export async function importRegister(app, lines) {
  await openImport(app);
  await chooseImportFile(app, createCsvFile(lines));
  await checkImportFile(app);
  await startImport(app, lines.length - 1);
  await waitForImport(app);
  await app.press(app.t('actions.done'));
}

/** Picks an option of the open sheet, and waits until that sheet has closed. */
export async function chooseInSheet(app, name) {
  await app.getSheet().getByRole('radio', { name }).first().click();
  await expect(app.getSheet()).toBeHidden();
}

/** From the questions that `IRREGULAR_REGISTER_LINES` raises. */
export async function answerQuestions(app) {
  await app.pressOption(app.t('import:questions.answers.dayFirst'));
  await app.pressRow(app.t('import:questions.status', { value: 'Sursis' }));
  await chooseInSheet(app, app.t('permitStatuses.suspended'));
  await app.fill(app.t('import:questions.validityMonths.label'), '36');
  await app.press(app.t('actions.continue'));
}
