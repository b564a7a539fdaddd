import { expect, test } from '../harness';
import {
  getCaseHistory,
  issueOnServer,
  openDocument,
  openTab,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

let property;
let summons;

test.beforeEach(async ({ app, server }) => {
  property = await server.createProperty();
  summons = await issueOnServer(server, 'control', property);
  await app.signIn('control');
  await openDocument(app, summons);
});

test('a PDF that was shown once is shared offline, and the share is recorded later', async ({
  app,
  page,
  server,
}) => {
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await app.setDevice({ isAirplaneMode: true });
  await app.start();
  await openDocument(app, summons);

  await app.press('Share PDF');

  await expect
    .poll(() => app.getSharedItems())
    .toMatchObject([{ type: 'file', fileName: `${summons.number}.pdf` }]);
  const [sharedFile] = await app.getSharedItems();
  expect((await app.readSharedFile(sharedFile)).toString('latin1', 0, 5)).toBe(
    '%PDF-',
  );
  await app.setDevice({ isAirplaneMode: false });
  await expect
    .poll(() => getCaseHistory(server, property))
    .toMatchObject({ events: [{ type: 'pdfShared', documentId: summons.id }] });
});

test('a revoked link no longer opens the PDF', async ({
  app,
  request,
  server,
}) => {
  await app.press('Share link');
  await openTab(app, 'details');

  await app.press('Revoke');
  await app.pressInSheet('Revoke link');

  await expect(app.getText(/^Revoked on /)).toBeVisible();
  const { items } = await server.request(
    'control',
    'GET',
    `/documents/${summons.id}/share`,
  );
  expect((await request.get(items[0].url)).status()).toBe(410);
});
