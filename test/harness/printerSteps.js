import { expect } from '@playwright/test';
import { issueOnServer, openDocument } from './documentSteps';

/** From Home. */
export async function openPrinterScreen(app) {
  await app.openProfile();
  await app.pressRow(app.t('profile:printer.title'));
}

/** From Home, and back to Home. */
export async function pairPrinter(app, name = 'MTP-58') {
  await openPrinterScreen(app);
  await app.pressRow(name);
  await expect(app.getButton(app.t('printer:printTestPage'))).toBeVisible();
  await app.goBack();
  await app.goBack();
}

/** From Sign-in: opens a document that the sworn officer has issued, and resolves to it. */
export async function openIssuedDocument(
  { app, server },
  { hasPrinter = true, ...fields } = {},
) {
  const property = await server.createProperty();
  const document = await issueOnServer(server, 'sworn', property, fields);
  await app.signIn('sworn');
  if (hasPrinter) {
    await pairPrinter(app);
  }
  await openDocument(app, document);
  return document;
}

/** Presses Print once the ticket is ready. */
export async function pressPrint(app) {
  const button = app.getButton(app.t('document:print'));
  await expect(button).not.toHaveAttribute('aria-busy', 'true');
  await button.click();
}

/** Resolves to the text of each printed ticket, once there are `jobCount` of them. */
export async function waitForTickets(app, jobCount) {
  await expect.poll(() => app.getPrintJobs()).toHaveLength(jobCount);
  return (await app.getPrintJobs()).map(job => job.text);
}

export async function getServerState(server, { id }) {
  const { state } = await server.request(
    'supervisor',
    'GET',
    `/documents/${id}`,
  );
  return state;
}
