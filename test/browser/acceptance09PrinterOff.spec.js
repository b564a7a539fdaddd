import { expect, test } from '../harness';
import {
  getServerState,
  openIssuedDocument,
  pressPrint,
} from '../harness/printerSteps';

test.use({ seed: 'logins' });

test('a printer that is off is not reachable, and the summons stays issued', async ({
  app,
  server,
}) => {
  const summons = await openIssuedDocument({ app, server });
  await app.setDevice({ printerFailure: 'printer_unreachable' });

  await pressPrint(app);

  await expect(app.getSheet()).toContainText('Printer not reachable');
  await expect(
    app.getSheet().getByRole('button', { name: 'Retry' }),
  ).toBeVisible();
  await expect(app.getText(/^Issued$/)).toBeVisible();
  await app.waitForSync();
  expect(await getServerState(server, summons)).toBe('issued');
});
