import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { touchHistory } from '../../test/fakeApi/register';
import { createIssue, createSiteInput } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { waitUntil } from '../../test/support/waitUntil';
import { addDays } from '../domain/deadline';
import { localQueries } from './localQueries';

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  property = api.addProperty({
    progressPct: 10,
    assignedOfficerIds: [api.getProfile('sworn').id],
  });
  app = await startApp(api, 'sworn');
});

const issueDocument = options =>
  app.actions.issueDocument(createIssue(property, options));
const readProperty = () => app.read('property', property.id);

async function issueAsColleague(target, options) {
  const colleague = await startApp(api, 'control');
  return colleague.actions.issueDocument(createIssue(target, options));
}

/** Subscribes as a mounted screen does, and returns a function that gives the current data. */
function subscribeToQuery(endpointName, argument) {
  const { store } = app.runtime.session.getOfficerStore();
  const endpoint = localQueries.endpoints[endpointName];
  store.dispatch(endpoint.initiate(argument));
  return () => endpoint.select(argument)(store.getState()).data;
}

describe('offline', () => {
  beforeEach(() => app.phone.setOnline(false));

  test('a reported site can be found and issued on at once', async () => {
    const site = await app.actions.reportSite(createSiteInput());
    const document = await app.actions.issueDocument(createIssue(site));

    expect((await app.read('search', 'quarry')).properties).toMatchObject([
      { id: site.id },
    ]);
    expect(
      await app.read('nearbyProperties', { ...site, limit: 1 }),
    ).toMatchObject([{ id: site.id }]);
    expect(await app.read('caseHistory', site.id)).toMatchObject({
      documents: [{ id: document.id }],
      isCurrent: true,
    });
  });

  test('a Work Stoppage Order stops the work until it is lifted', async () => {
    const stoppage = await issueDocument({ type: 'stoppage' });
    const stopped = await readProperty();

    await issueDocument({ type: 'lifting', liftedSummonsId: stoppage.id });

    expect(stopped.workStopped).toBe(true);
    expect((await readProperty()).workStopped).toBe(false);
  });

  test('a print makes the summons printed', async () => {
    const { id } = await issueDocument();

    await app.actions.recordDocumentEvent({
      propertyId: property.id,
      documentId: id,
      type: 'printed',
    });

    expect((await app.read('document', id)).state).toBe('printed');
  });

  test('a correction shows on the original', async () => {
    const original = await issueDocument();

    const correction = await issueDocument({
      correctedDocumentId: original.id,
    });

    expect(await app.read('document', original.id)).toMatchObject({
      correctedById: correction.id,
      followUpStatus: 'corrected',
    });
  });

  test('a visit updates the progress of works', async () => {
    await app.actions.recordVisit({ propertyId: property.id, progressPct: 70 });

    expect((await readProperty()).progressPct).toBe(70);
  });

  test('follow-ups are sorted by their extended deadline, without the closed ones', async () => {
    const [extended, open, complied] = [
      await issueDocument({ deadlineDays: 5 }),
      await issueDocument(),
      await issueDocument(),
    ];
    const followUp = { propertyId: property.id, note: 'Agreed on site.' };

    await app.actions.recordFollowUp({
      ...followUp,
      documentId: extended.id,
      type: 'extended',
      dueOn: addDays(open.dueOn, 1),
    });
    await app.actions.recordFollowUp({
      ...followUp,
      documentId: complied.id,
      type: 'complied',
    });

    expect(await app.read('followUps')).toMatchObject([
      { id: open.id },
      { id: extended.id },
    ]);
    expect((await readProperty()).nextDueOn).toBe(open.dueOn);
  });

  test('a summons becomes overdue on an open screen when the date passes', async () => {
    await issueDocument();
    const getFollowUps = subscribeToQuery('followUps');

    app.phone.clockOffsetMs = 17 * 86400000;

    await waitUntil(() => getFollowUps()?.[0].followUpStatus === 'overdue');
    expect(getFollowUps()).toHaveLength(1);
  });

  test('signing a request takes it off the pending list', async () => {
    const request = await app.actions.requestSignature(
      createIssue(property, { type: 'signatureRequest' }),
    );

    const report = await issueDocument({
      type: 'report',
      signatureRequestId: request.id,
    });

    expect(await app.read('signatureRequest', request.id)).toMatchObject({
      status: 'signed',
      documentId: report.id,
    });
  });
});

test('a refused Work Stoppage Order does not stop the work', async () => {
  api.refuse(({ route }) => route === 'POST /summonses', 403, 'role_forbidden');

  await issueDocument({ type: 'stoppage' });

  expect((await readProperty()).workStopped).toBe(false);
});

test("the server's stoppage flag holds while the history is not cached", async () => {
  const other = api.addProperty();
  touchHistory(api.store, other.id, { workStopped: true });

  await app.syncNow();

  expect((await app.read('property', other.id)).workStopped).toBe(true);
});

test('a document is found by its final number and by its provisional one', async () => {
  const { id, number, provisionalNumber } = await issueDocument();

  expect(
    (await app.read('search', number.toLowerCase())).documents,
  ).toMatchObject([{ id }]);
  expect(
    (await app.read('search', provisionalNumber.slice(5).replace('-', '')))
      .documents,
  ).toMatchObject([{ id }]);
});

test("an assigned property's history is cached without being opened", async () => {
  const { id } = await issueAsColleague(property);

  await app.syncNow();
  app.phone.setOnline(false);

  expect(await app.read('caseHistory', property.id)).toMatchObject({
    documents: [{ id }],
    isCurrent: true,
  });
});

test("an opened property's history is downloaded, and again when it changes", async () => {
  const other = api.addProperty();
  await issueAsColleague(other);
  await app.syncNow();
  const getHistory = subscribeToQuery('caseHistory', other.id);
  await waitUntil(() => getHistory()?.isCurrent);

  await issueAsColleague(other);
  await app.syncNow();

  expect((await app.read('caseHistory', other.id)).documents).toHaveLength(2);
});

test('a document that is not cached is fetched', async () => {
  const other = api.addProperty();
  const { id, number } = await issueAsColleague(other);

  expect(await app.read('document', id)).toMatchObject({ number });
});

test("a merged site leaves the search, and its documents join the target's history", async () => {
  const site = await app.actions.reportSite(createSiteInput());
  const { id } = await app.actions.issueDocument(createIssue(site));
  const { workspace } = await startApp(api, 'supervisor');
  await workspace.client.request({
    method: 'POST',
    path: `/properties/${site.id}/merge`,
    body: { mergedIntoId: property.id },
  });

  await app.syncNow();

  expect((await app.read('search', 'quarry')).properties).toEqual([]);
  expect((await app.read('caseHistory', property.id)).documents).toMatchObject([
    { id },
  ]);
});
