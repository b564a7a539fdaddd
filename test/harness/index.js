import { writeFile } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';
import { matchLanguage } from '../../src/i18n/i18n';
import { startDevServer } from '../support/devServer';
import { AppDriver } from './AppDriver';
import { captureScreen } from './captureScreen';
import { startPreviewServer } from './previewServer';
import { ServerDriver } from './ServerDriver';

export { expect } from '@playwright/test';
export { getDateFromToday } from './ServerDriver';

// A phone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

// Console output that comes from the browser or from react-native-web, not from the app.
const IGNORED_CONSOLE_PATTERNS = [
  // Chromium logs each refused or failed request.
  /^Failed to load resource|^WebSocket connection to/,
];

function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (
      isProblem &&
      !IGNORED_CONSOLE_PATTERNS.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(message.text());
    }
  });
}

export const test = base.extend({
  /** The dev server's `SEED`: `town`, `logins` (an empty register) or `supervisor`. */
  seed: ['town', { option: true }],

  /** A dev server and a database of the test's own. */
  async server({ seed }, provide, testInfo) {
    const devServer = await startDevServer(process.env.DEV_SERVER_PATH, {
      SEED: seed,
    });
    await provide(new ServerDriver(devServer));
    await devServer.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), devServer.getOutput());
    }
  },

  /**
   * `openApp()` starts the app on another fake phone, on its Sign-in screen.
   * A console warning or error on any phone fails the test.
   */
  async openApp({ browser, locale, server }, provide) {
    const preview = await startPreviewServer(server.url);
    const consoleProblems = [];
    const extraPages = [];

    await provide(async existingPage => {
      const page = existingPage ?? (await browser.newPage());
      if (!existingPage) {
        extraPages.push(page);
      }
      collectConsoleProblems(page, consoleProblems);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      const app = new AppDriver({
        page,
        previewUrl: preview.url,
        language: matchLanguage(locale),
      });
      await app.start();
      return app;
    });

    await Promise.all(extraPages.map(page => page.close()));
    preview.stop();
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },

  /** The app in the test's `page`, on its Sign-in screen. */
  async app({ openApp, page }, provide) {
    await provide(await openApp(page));
  },

  /** `capture('home/list')` saves the screen in each theme and width. */
  async capture({ locale, page }, provide) {
    await provide(name => captureScreen(page, name, matchLanguage(locale)));
  },
});
