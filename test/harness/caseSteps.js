import { expect } from '@playwright/test';
import { openDocument, openTab } from './documentSteps';

const MINUTES_PER_DAY = 24 * 60;

/** Moves the clocks of the server and the phone forward, from the present. */
export async function advanceDays(app, server, dayCount) {
  const clockOffsetMinutes = dayCount * MINUTES_PER_DAY;
  await server.requestDevRoute('POST', '/dev/clock', {
    advanceMs: clockOffsetMinutes * 60 * 1000,
  });
  await app.setDevice({ clockOffsetMinutes });
}

/** From Home. */
export async function openFollowUp(app, summons) {
  await openDocument(app, summons);
  await openTab(app, 'followUp');
}

/** From the follow-up of a summons. `method` is a `DeliveryMethod`. */
export async function startDeliveryAttempt(app, method) {
  await app.press(app.t('case:delivery.record'));
  await app.pressOption(app.t(`case:delivery.methods.${method}`));
}

/** From Home: fills in the form of a site. */
export async function startSite(app, address) {
  await app.pressRow(app.t('home:shortcuts.reportSite'));
  await app.press(app.t('property:form.useMyPosition'));
  await app.fill(app.t('case:site.address'), address);
  await app.fill(app.t('case:site.description'), 'Foundations poured.');
}

/** From Home to the new site. */
export async function reportSite(app, address) {
  await startSite(app, address);
  await app.press(app.t('case:site.submit'));
  await expect(app.getText(app.t('property:reported.message'))).toBeVisible();
}
