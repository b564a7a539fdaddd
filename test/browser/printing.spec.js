import { expect, test } from '../harness';
import { finalizeForm, openForm } from '../harness/documentSteps';
import {
  getServerState,
  openIssuedDocument,
  openPrinterScreen,
  pairPrinter,
  pressPrint,
  waitForTickets,
} from '../harness/printerSteps';

test.use({ seed: 'logins' });

test('Print with no printer chosen leads to the Printer screen and back', async ({
  app,
  server,
}) => {
  const summons = await openIssuedDocument(
    { app, server },
    { hasPrinter: false },
  );

  await pressPrint(app);
  await app.pressOption('80 mm');
  await app.pressRow('RPP-80');

  await expect(app.getText(/^Printed$/)).toBeVisible();
  expect(await app.getPrintJobs()).toEqual([
    { widthMm: 80, text: expect.stringContaining(summons.number) },
  ]);
});

test('a reprint of a report is marked as a copy', async ({ app, server }) => {
  await openIssuedDocument({ app, server }, { type: 'report' });
  await pressPrint(app);
  await expect(app.getText('Printed on MTP-58')).toBeVisible();

  await pressPrint(app);

  const tickets = await waitForTickets(app, 2);
  expect(tickets.map(text => text.includes('COPY'))).toEqual([false, true]);
});

test('a summons issued offline prints as PROVISIONAL', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  await app.signIn('sworn');
  await pairPrinter(app);
  await app.setDevice({ isAirplaneMode: true });
  await openForm(app, property, 'newSummons');
  await finalizeForm(app);

  await pressPrint(app);

  const [ticket] = await waitForTickets(app, 1);
  expect(ticket).toMatch(/PROVISIONAL\s+PROV-\w{4}-\w{4}/);
});

test('a dropped print is not marked printed, and Retry prints an original', async ({
  app,
  server,
}) => {
  const summons = await openIssuedDocument({ app, server });
  await app.setDevice({ printerFailure: 'write_failed' });
  await pressPrint(app);
  await expect(app.getSheet()).toContainText('Printing was interrupted');
  await app.waitForSync();
  expect(await getServerState(server, summons)).toBe('issued');

  await app.setDevice({ printerFailure: '' });
  await app.pressInSheet('Retry');

  const [ticket] = await waitForTickets(app, 1);
  expect(ticket).not.toContain('COPY');
});

test('a print that could not be recorded is recorded on Retry, without a second ticket', async ({
  app,
  server,
}) => {
  const summons = await openIssuedDocument({ app, server });
  await expect(app.getButton('Print')).not.toHaveAttribute('aria-busy', 'true');
  await app.setDevice({ isDiskFull: true });
  await pressPrint(app);
  await expect(app.getSheet()).toContainText('Printed, but not recorded');

  await app.setDevice({ isDiskFull: false });
  await app.pressInSheet('Retry');

  await expect.poll(() => getServerState(server, summons)).toBe('printed');
  expect(await app.getPrintJobs()).toHaveLength(1);
});

test('a revoked Bluetooth permission leads to Settings', async ({
  app,
  server,
}) => {
  await openIssuedDocument({ app, server });
  await app.setDevice({ bluetoothPermission: 'blocked' });

  await pressPrint(app);
  await expect(app.getSheet()).toContainText('Bluetooth access needed');
  await app.pressInSheet('Open Settings');

  await expect
    .poll(() => app.getSharedItems())
    .toMatchObject([{ type: 'settings' }]);
});

test('the Printer screen lists printers once the permission is granted in Settings', async ({
  app,
}) => {
  await app.signIn('sworn');
  await app.setDevice({ bluetoothPermission: 'denied' });
  await openPrinterScreen(app);
  await expect(app.getButton('Open Settings')).toBeVisible();

  await app.setDevice({ bluetoothPermission: 'granted' });

  await expect(app.getText('MTP-58')).toBeVisible();
});

test('the default printer and its width survive a restart', async ({ app }) => {
  await app.signIn('sworn');
  await openPrinterScreen(app);
  await app.pressOption('80 mm');
  await app.pressRow('RPP-80');
  await expect(app.getText('Connected to RPP-80')).toBeVisible();

  await app.start();
  await openPrinterScreen(app);
  await app.press('Print a test page');

  const [ticket] = await waitForTickets(app, 1);
  expect(ticket).toMatch(/80 mm[^]*RPP-80/);
});
