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
  await app.setDevice({ printerFailure: 'bluetooth_off' });
  await app.press(app.t('printer:searchAgain'));
  await capture('printer/bluetooth-off');
  await app.setDevice({ bluetoothPermission: 'blocked' });
  await app.press(app.t('printer:searchAgain'));
  await capture('printer/permission-denied');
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
