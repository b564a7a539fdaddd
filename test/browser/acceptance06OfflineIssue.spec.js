import { expect, getDateFromToday, test } from '../harness';
import {
  finalizeForm,
  getCaseHistory,
  openForm,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('a Warning issued in airplane mode has a PROV number, then a final one', async ({
  app,
  page,
  server,
}) => {
  const property = await server.createProperty();
  await app.signIn('control');
  await app.setDevice({ isAirplaneMode: true });

  await openForm(app, property, 'newSummons');
  await finalizeForm(app);
  const heading = app.getText(/PROV-\w{4}-\w{4}/).first();
  const [provisionalNumber] = (await heading.innerText()).match(
    /PROV-\w{4}-\w{4}/,
  );
  await app.goBack();
  await app.goBack();
  await page.getByTestId('sync-badge').click();
  await expect(
    page.getByRole('button', { name: provisionalNumber }),
  ).toContainText('Waiting');

  await app.setDevice({ isAirplaneMode: false });

  const number = `WRN-${getDateFromToday(0).slice(0, 4)}-00001`;
  const row = page.getByRole('button', { name: number });
  await expect(row).toContainText('Synced');
  await expect(row).toContainText(`Was ${provisionalNumber}`);
  expect((await getCaseHistory(server, property)).documents).toMatchObject([
    { number, provisionalNumber },
  ]);
});
