import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { loadFormat1 } from '../../test/support/loadFormat1';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import { TestApp } from '../../test/support/testApp';
import { createDocumentContent } from '../domain/documentContent';

// Every later release must open what the first one stored. If one of these tests fails, add a
// migration or a draft conversion: the fixture never changes.

let api;
let app;
let storedRequests;

beforeEach(async () => {
  api = createFakeApi();
  app = new TestApp(api);
  storedRequests = await loadFormat1(app.phone);
  app.phone.setOnline(false);
  await app.start();
});

afterEach(() => app.kill());

async function readSchema(database) {
  const { rows } = await database.execute(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(row => row.sql.replace(/\s+/g, ' '));
}

test('the session opens offline', () => {
  expect(app.state.account.profile.fullName).toBe('Test sworn');
});

test('the database migrates to the schema of a new one', async () => {
  const expected = await readSchema(await openTestDatabase());

  expect(await readSchema(app.workspace.database)).toEqual(expected);
});

test('the preferences are kept', () => {
  expect(app.runtime.store.getState().preferences).toMatchObject({
    language: 'fr',
    printer: { address: 'classic:00:11:22:33:44:55', widthMm: 58 },
  });
});

test('the search index finds a property', async () => {
  const { properties } = await app.read('search', 'ab0142');

  expect(properties).toMatchObject([{ ownerName: 'Hélène Kouassi' }]);
});

test('the map index finds the nearest property', async () => {
  const position = { lat: 43.3, lon: 5.37, limit: 1 };

  expect(await app.read('nearbyProperties', position)).toMatchObject([
    { address: '18 Acacia Avenue' },
  ]);
});

test('a synced summons is still followed up', async () => {
  expect(await app.read('followUps')).toMatchObject([
    { number: 'WRN-2026-00001', currentDueOn: '2026-03-17' },
  ]);
});

test('an unsent summons has its text and its later events', async () => {
  const { id } = storedRequests.find(({ path }) => path === '/summonses');

  expect(await app.read('document', id)).toMatchObject({
    recipientName: 'Zoé L’Œillet محمد',
    observations: 'Third storey.\nNo permit on display.',
    state: 'printed',
    currentDueOn: '2026-03-31',
    followUpStatus: 'lifted',
    syncStatus: 'pending',
  });
});

test('a draft gives the content that was typed', () => {
  const [draft] = app.state.drafts;

  expect(createDocumentContent(draft)).toMatchObject({
    type: 'warning',
    reasons: ['no_permit'],
    recipientName: 'Hélène Kouassi',
    deadlineDays: 15,
    observations: 'Étage en cours',
  });
});

test("a draft's photo is found", async () => {
  const [{ id, sha256 }] = app.state.drafts[0].photos;
  const { services, getPhotoPath } = app.workspace;

  expect(await services.files.hash(getPhotoPath(id))).toBe(sha256);
});

test('each unsent record is sent byte for byte', async () => {
  const sentBodies = [];
  app.phone.interceptRequest = async (request, send) => {
    sentBodies.push(await request.clone().text());
    return send(request);
  };
  await app.signOut();
  app.phone.setOnline(true);

  await app.signIn('sworn');
  await app.waitForSync();

  const expected = storedRequests
    .filter(({ photoBytes }) => !photoBytes)
    .map(({ body }) => body);
  expect(sentBodies).toEqual(expect.arrayContaining(expected));
});
