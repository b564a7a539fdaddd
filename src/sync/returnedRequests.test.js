import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';

let authorApp;
let signerApp;
let request;

beforeEach(async () => {
  const api = createFakeApi();
  const property = api.addProperty();
  authorApp = await startApp(api, 'control');
  request = await authorApp.actions.requestSignature(
    createIssue(property, { type: 'signatureRequest' }),
  );
  await authorApp.waitForSync();
  signerApp = await startApp(api, 'sworn');
  await signerApp.actions.returnSignatureRequest({
    propertyId: property.id,
    signatureRequestId: request.id,
    note: 'Add the height.',
  });
  await signerApp.waitForSync();
  await authorApp.syncNow();
});

test('a returned request becomes a draft of its author', () => {
  expect(authorApp.state.drafts).toMatchObject([
    {
      type: 'report',
      propertyId: request.propertyId,
      values: { findings: request.findings },
    },
  ]);
});

test('the officer who returned it gets no draft', () => {
  expect(signerApp.state.drafts).toEqual([]);
});

test('a later sync keeps the edits to that draft', async () => {
  const [draft] = authorApp.state.drafts;
  await authorApp.actions.saveDraft({
    ...draft,
    values: { findings: 'A 3 m wall.' },
  });

  await authorApp.syncNow();

  expect(authorApp.state.drafts).toMatchObject([
    { values: { findings: 'A 3 m wall.' } },
  ]);
});

test('a later sync does not bring that draft back once it is deleted', async () => {
  await authorApp.actions.deleteDraft(authorApp.state.drafts[0].id);

  await authorApp.syncNow();

  expect(authorApp.state.drafts).toEqual([]);
});
