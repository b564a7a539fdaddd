import { expect, test } from '../harness';
import {
  getServerState,
  openIssuedDocument,
  pressPrint,
} from '../harness/printerSteps';

test.use({ seed: 'logins' });

test('a summons prints on a 58 mm printer, and becomes printed with an audit entry', async ({
  app,
  server,
}) => {
  const summons = await openIssuedDocument({ app, server });

  await pressPrint(app);

  await expect(app.getText(/^Printed$/)).toBeVisible();
  expect(await app.getPrintJobs()).toEqual([
    { widthMm: 58, text: expect.stringContaining(summons.number) },
  ]);
  await expect.poll(() => getServerState(server, summons)).toBe('printed');
  const { items } = await server.request(
    'supervisor',
    'GET',
    `/audit-entries?propertyId=${summons.propertyId}`,
  );
  expect(items.filter(entry => entry.action === 'printed')).toHaveLength(1);
});
