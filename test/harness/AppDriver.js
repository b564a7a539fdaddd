import { expect } from '@playwright/test';
import { getTestLogin } from '../../dev/signInAsTestLogin';
import { i18n } from '../../src/i18n/i18n';

/** Uses the app as an officer does. A `name` is an exact accessible name or a RegExp. */
export class AppDriver {
  constructor({ page, previewUrl, language }) {
    this.page = page;
    this.previewUrl = previewUrl;
    /** Translates a key, such as `home:filters.nearby`, into the test's language. */
    this.t = i18n.getFixedT(language);
  }

  /** Starts the app, or starts it again: what it stored is kept. */
  async start() {
    await this.page.goto(`${this.previewUrl}/app.html`);
    await this.page.waitForFunction(() => window.fakePhone);
  }

  /** From the Sign-in screen, chooses the test login whose key is `login`. */
  async chooseLogin(login) {
    await this.press(this.t('signIn:signIn'));
    await this.page
      .locator(`button[value="${getTestLogin(login).email}"]`)
      .click();
  }

  /** Signs in and waits on Home until the register has been downloaded. */
  async signIn(login) {
    await this.chooseLogin(login);
    await this.waitForSync();
  }

  /** From Home, with an empty outbox. */
  async signOut() {
    await this.openProfile();
    await this.press(this.t('profile:signOut.action'));
    await expect(this.getButton(this.t('signIn:signIn'))).toBeVisible();
  }

  /** Waits until Home's badge reads Synced. It also works while Home is covered. */
  async waitForSync() {
    await expect(this.page.getByTestId('sync-badge')).toContainText(
      this.t('home:sync.synced'),
      { timeout: 60000 },
    );
  }

  /** Changes the dev controls; the keys are in dev/preview/public/deviceState.mjs. */
  setDevice(patch) {
    return this.page.evaluate(
      values => window.fakePhone.updateState(values),
      patch,
    );
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Locates text on the visible screen. A string may match part of the text. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getInput(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  press(name) {
    return this.getButton(name).click();
  }

  /** Presses the first button, such as a row, whose name contains `text`. */
  pressRow(text) {
    return this.page.getByRole('button', { name: text }).first().click();
  }

  /** Presses a radio button or a checkbox whose name contains `text`. */
  pressOption(text) {
    return this.page
      .getByRole('radio', { name: text })
      .or(this.page.getByRole('checkbox', { name: text }))
      .first()
      .click();
  }

  /** Presses a button of the open sheet, and waits until that sheet has closed. */
  async pressInSheet(name) {
    const button = await this.getSheet()
      .getByRole('button', { name, exact: true })
      .elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  fill(name, text) {
    return this.getInput(name).fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(label, value) {
    await this.pressRow(`${label}, `);
    const input = this.page.getByTestId('date-picker');
    await input.fill(value);
    await input.press('Enter');
  }

  goBack() {
    return this.press(this.t('actions.back'));
  }

  search(text) {
    return this.page.getByRole('searchbox').fill(text);
  }

  /** From Home. */
  async openProperty(address) {
    await this.search(address);
    await this.pressRow(new RegExp(`^${address.replace(/\W/g, '\\$&')}`));
  }

  /** From Home. */
  openProfile() {
    return this.pressRow(this.t('home:profileLabel', { fullName: '' }));
  }

  /** Runs `openPicker`, and answers the gallery or document picker with `files`. */
  async chooseFiles(openPicker, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(files);
  }

  async drawSignature() {
    const pad = this.page
      .getByTestId('signature-pad')
      .filter({ visible: true });
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    const moveTo = step =>
      this.page.mouse.move(
        x + width * (0.2 + step / 50) + 14 * Math.cos(step),
        y + height / 2 + (34 - step) * Math.sin(step),
      );
    await moveTo(0);
    await this.page.mouse.down();
    for (let step = 1; step <= 30; step += 1) {
      await moveTo(step);
    }
    await this.page.mouse.up();
  }

  /** Resolves to `{widthMm, text}` for each ticket printed since the app started. */
  getPrintJobs() {
    return this.page.evaluate(() =>
      window.fakePhone.services.printer
        .getJobs()
        .map(({ widthMm, text }) => ({ widthMm, text })),
    );
  }

  /** Resolves to what the app passed to other apps; see dev/fakes/share.js. */
  getSharedItems() {
    return this.page.evaluate(() => window.fakePhone.getState().sharedItems);
  }

  /** Resolves to the content of a shared item whose `type` is `file`. */
  async readSharedFile({ objectUrl }) {
    const bytes = await this.page.evaluate(
      async url => new Uint8Array(await (await fetch(url)).arrayBuffer()),
      objectUrl,
    );
    return Buffer.from(bytes);
  }
}
