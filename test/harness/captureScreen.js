import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };
const THEMES = (process.env.SCREENSHOT_THEMES ?? 'light,dark').split(',');
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '390,320')
  .split(',')
  .map(Number);
const SERIOUS_IMPACTS = ['serious', 'critical'];
const QUIET_PERIOD_MS = 150;
const MAX_SETTLE_MS = 3000;

/**
 * Waits until nothing changes, scrolls, queries the database or shows a skeleton.
 * A screen that stays busy is captured as it is.
 */
function waitUntilSettled(page) {
  return page.evaluate(
    async ([quietPeriodMs, maxSettleMs]) => {
      const deadline = Date.now() + maxSettleMs;
      let hasChanged = true;
      const markChanged = () => {
        hasChanged = true;
      };
      const observer = new MutationObserver(markChanged);
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      document.addEventListener('scroll', markChanged, true);

      async function isLoading() {
        const { held } = await navigator.locks.query();
        const skeletons = [
          ...document.querySelectorAll('[data-testid=skeleton]'),
        ];
        return (
          held.some(({ name }) => name.startsWith('database:')) ||
          skeletons.some(skeleton =>
            skeleton.checkVisibility({ visibilityProperty: true }),
          )
        );
      }

      while (((await isLoading()) || hasChanged) && Date.now() < deadline) {
        hasChanged = false;
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
      }
      observer.disconnect();
      document.removeEventListener('scroll', markChanged, true);
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}

async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}

async function applyVariant(page, colorScheme, width) {
  await page.emulateMedia({ colorScheme });
  const currentWidth = page.viewportSize().width;
  if (width !== currentWidth) {
    // An open sheet moves only when its own size changes, so the height changes first.
    const height = HEIGHTS_BY_WIDTH[width];
    await page.setViewportSize({ width: currentWidth, height });
    await waitUntilSettled(page);
    await page.setViewportSize({ width, height });
  }
  await waitUntilSettled(page);
}

/**
 * Saves the screen in each theme and width as
 * `screenshots/<name>.<language>-<theme>-<width>.png`, and checks it with axe.
 */
export async function captureScreen(page, name, language) {
  // The pointer would otherwise hover over the last pressed control.
  await page.mouse.move(0, 0);
  for (const width of WIDTHS) {
    for (const theme of THEMES) {
      await applyVariant(page, theme, width);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}.${language}-${theme}-${width}.png`,
        ),
      });
      if (width === WIDTHS[0]) {
        expect
          .soft(
            await findAccessibilityFaults(page),
            `accessibility faults in ${name} (${theme})`,
          )
          .toEqual([]);
      }
    }
  }
  await applyVariant(page, THEMES[0], WIDTHS[0]);
}
