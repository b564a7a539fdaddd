import { expect, test } from '../harness';
import { issueOnServer, openDocument } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('Share link opens the share sheet with a URL that opens the PDF', async ({
  app,
  request,
  server,
}) => {
  const property = await server.createProperty();
  const report = await issueOnServer(server, 'sworn', property, {
    type: 'report',
  });
  await app.signIn('sworn');
  await openDocument(app, report);

  await app.press('Share link');

  await expect
    .poll(() => app.getSharedItems())
    .toMatchObject([
      { type: 'text', message: expect.stringContaining(report.number) },
    ]);
  const [{ message }] = await app.getSharedItems();
  const response = await request.get(message.match(/http\S+$/)[0]);
  expect(response.headers()['content-type']).toBe('application/pdf');
  expect((await response.body()).toString('latin1', 0, 5)).toBe('%PDF-');
});
