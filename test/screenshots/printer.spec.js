import { SIGNATURE_URL } from '../fixtures/tickets';
import { expect, test } from '../harness';
import { issueOnServer, openDocument } from '../harness/documentSteps';
import {
  openIssuedDocument,
  openPrinterScreen,
  pressPrint,
} from '../harness/printerSteps';

test.use({ seed: 'logins' });

test('Printer screen', async ({ app, capture }) => {
  await app.signIn('sworn');
  await openPrinterScreen(app);
  await capture('printer/none-chosen');
  await app.pressRow('MTP-58');
  await capture('printer/default');
  await expect(
    app.getText(app.t('printer:connected', { name: 'MTP-58' })),
  ).toBeHidden();
  await app.setDevice({ printerFailure: 'bluetooth_off' });
  await app.press(app.t('printer:searchAgain'));
  await capture('printer/bluetooth-off');
  await app.setDevice({ bluetoothPermission: 'blocked' });
  await app.press(app.t('printer:searchAgain'));
  await capture('printer/permission-denied');
});

test('searching for printers', async ({ app, capture, page }) => {
  await app.signIn('sworn');
  await page.evaluate(() => {
    window.fakePhone.services.printer.list = () =>
      new Promise(resolve => {
        window.resolvePrinterSearch = resolve;
      });
  });
  await openPrinterScreen(app);
  await capture('printer/searching');
  await page.evaluate(() => window.resolvePrinterSearch([]));
  await expect(app.getText(app.t('printer:emptyTitle'))).toBeVisible();
  await capture('printer/none-found');
});

test('printing a document', async ({ app, capture, server }) => {
  await openIssuedDocument({ app, server }, { hasPrinter: false });
  await pressPrint(app);
  await capture('printer/choose-to-print');
  await app.pressRow('MTP-58');
  await expect(
    app.getText(app.t('printer:printed', { name: 'MTP-58' })),
  ).toBeVisible();
  await app.setDevice({ printerFailure: 'printer_unreachable' });
  await pressPrint(app);
  await capture('printer/not-reachable');
});

test('ticket on screen', async ({ app, capture, server }) => {
  const property = await server.createProperty({ assignedTo: ['sworn'] });
  const report = await issueOnServer(server, 'sworn', property, {
    type: 'report',
    signatureUrl: SIGNATURE_URL,
  });
  await app.signIn('sworn');
  await app.setDevice({ isAirplaneMode: true });
  await openDocument(app, report);
  await capture('printer/ticket-top');
  await app.page
    .getByRole('img', { name: app.t('printer:qrCode') })
    .scrollIntoViewIfNeeded();
  await capture('printer/ticket-bottom');
});

test('ticket without its settings', async ({ app, capture, page, server }) => {
  const property = await server.createProperty({ assignedTo: ['sworn'] });
  const warning = await issueOnServer(server, 'sworn', property);
  const settings = await server.request('supervisor', 'GET', '/settings');
  await server.request('supervisor', 'PUT', '/settings', {
    ...settings,
    name: 'Port-Lumière Planning Office',
  });
  await page.route(/\/changes\b/, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.items = json.items.filter(
      change => change.settings?.revision !== settings.revision,
    );
    await route.fulfill({ response, json });
  });
  await app.signIn('sworn');
  await app.setDevice({ isAirplaneMode: true });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openDocument(app, warning);
  await expect(
    app.getText(app.t('printer:ticketUnavailableTitle')),
  ).toBeVisible();
  await capture('printer/ticket-unavailable');
});
