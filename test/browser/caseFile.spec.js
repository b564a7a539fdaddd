import { expect, test } from '../harness';
import { issueOnServer } from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('a supervisor exports a case file that holds its documents', async ({
  app,
  server,
}) => {
  const property = await server.createProperty({ parcelRef: 'AB-0412' });
  const warning = await issueOnServer(server, 'sworn', property);
  await app.signIn('supervisor');
  await app.openProperty(property.address);

  await app.press('Open the case file');
  await app.press('Export the case file');

  await expect.poll(() => app.getSharedItems()).toHaveLength(1);
  const [sharedItem] = await app.getSharedItems();
  const archive = await app.readSharedFile(sharedItem);
  expect(sharedItem.fileName).toBe('case-file-ab-0412.zip');
  expect(archive.includes(`${warning.number}.pdf`)).toBe(true);
});
