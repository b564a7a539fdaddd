import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import {
  capturePhoto,
  createIssue,
  createSiteInput,
} from '../../test/fixtures/records';
import {
  limitToPath,
  loseReply,
  loseRequest,
  passThrough,
} from '../../test/support/networkFaults';
import { startApp } from '../../test/support/startApp';

const DAY_MS = 86400000;

let serverOffsetMs;
let api;

beforeEach(() => {
  serverOffsetMs = 0;
  api = createFakeApi({ clock: { now: () => Date.now() + serverOffsetMs } });
  api.isHubEnabled = false;
});

function addAssignedProperty() {
  return api.addProperty({
    assignedOfficerIds: [api.getProfile('control').id],
  });
}

function listFeedRequests() {
  return api.requests.filter(request => request.route === 'GET /changes');
}

describe('the first download', () => {
  test('makes assigned properties usable before the feed answers', async () => {
    const assigned = addAssignedProperty();
    const app = await startApp(api);
    app.phone.interceptRequest = limitToPath('/changes', loseRequest);

    await app.signIn('control');
    await app.waitForSync();

    expect(await app.read('assignedProperties')).toMatchObject([
      { id: assigned.id },
    ]);
  });

  test('keeps its progress across a restart, and resumes at its cursor', async () => {
    Array.from({ length: 2498 }, () => api.addProperty());
    const app = await startApp(api);
    app.phone.interceptRequest = (request, send) =>
      request.url.includes('cursor') ? loseRequest() : send(request);
    await app.signIn('control');
    await app.waitForSync();
    await app.restart();
    const { progress } = app.state.download;

    app.phone.interceptRequest = passThrough;
    await app.syncNow();

    expect(progress).toEqual({ receivedCount: 2000, totalCount: 2500 });
    expect(app.state.download.progress).toBeNull();
    expect((await app.read('registerSummary')).pinnedCount).toBe(2498);
    expect(
      listFeedRequests().filter(request => !request.query.cursor),
    ).toHaveLength(1);
  });
});

describe('a later download', () => {
  let app;
  let property;

  beforeEach(async () => {
    property = addAssignedProperty();
    app = await startApp(api, 'control');
  });

  test('applies an edit to the search index and the assigned list', async () => {
    api.store.put('property', {
      ...property,
      address: '4 Harbour Road',
      assignedOfficerIds: [],
      revision: 2,
    });

    await app.syncNow();

    expect((await app.read('search', 'acacia')).properties).toEqual([]);
    expect((await app.read('search', 'harbour')).properties).toHaveLength(1);
    expect(await app.read('assignedProperties')).toEqual([]);
  });

  test('applies a new role', async () => {
    api.store.put('profile', {
      ...api.getProfile('control'),
      permissions: ['signReport'],
    });

    await app.syncNow();

    expect(app.state.account.profile.permissions).toEqual(['signReport']);
  });

  test('applies new settings and keeps the earlier revision', async () => {
    api.store.put(
      'settings',
      { ...api.store.getSettings(), name: 'New name', revision: 2 },
      { id: 'settings-2' },
    );

    await app.syncNow();

    expect(app.state.account.settings.name).toBe('New name');
    expect((await app.read('settingsRevision', 1)).name).toBe(
      'City of Port-Lumière',
    );
  });

  test('is not undone by an older copy that arrives after it', async () => {
    api.store.put('property', {
      ...property,
      address: '4 Harbour Road',
      revision: 2,
    });
    await app.syncNow();

    await app.workspace.cache.saveProperty(property);

    expect((await app.read('property', property.id)).address).toBe(
      '4 Harbour Road',
    );
  });
});

describe('after the server is restored from a backup', () => {
  let app;
  let property;
  let backup;

  beforeEach(async () => {
    property = api.addProperty();
    app = await startApp(api, 'control');
    backup = api.store.createBackup();
  });

  async function restoreAndSignIn() {
    api.restore(backup);
    await app.syncNow();
    await app.signIn('control');
    await app.waitForSync();
  }

  test('the phone sends its records again, and a document reclaims its number', async () => {
    const site = await app.actions.reportSite(createSiteInput());
    const photo = await capturePhoto(app.workspace);
    const { id, number } = await app.actions.issueDocument(
      createIssue(site, { photos: [photo] }),
    );
    await app.actions.recordDocumentEvent({
      propertyId: site.id,
      documentId: id,
      type: 'printed',
    });
    await app.waitForSync();

    await restoreAndSignIn();

    expect(api.store.list('document')).toMatchObject([
      { id, number, state: 'printed', photosComplete: true },
    ]);
    expect(await app.read('outboxCounts')).toEqual({
      unsentCount: 0,
      failedCount: 0,
    });
  });

  test('a number that reached the phone only through the feed is reclaimed', async () => {
    app.phone.interceptRequest = limitToPath('/summonses', loseReply);
    const { id } = await app.actions.issueDocument(createIssue(property));
    await app.waitForSync();
    const { number } = await app.read('document', id);
    app.phone.interceptRequest = passThrough;

    await restoreAndSignIn();

    expect(api.store.list('document')).toMatchObject([{ id, number }]);
  });

  test('an event on a lost document syncs after that document', async () => {
    const { id } = await app.actions.issueDocument(createIssue(property));
    app.phone.setOnline(false);
    await app.actions.recordDocumentEvent({
      propertyId: property.id,
      documentId: id,
      type: 'printed',
    });
    api.restore(backup);
    await app.signOut();
    app.phone.setOnline(true);

    await app.signIn('control');
    await app.waitForSync();

    expect(api.store.list('document')).toMatchObject([
      { id, state: 'printed' },
    ]);
  });

  test('the register and the settings go back to what the server has', async () => {
    api.addProperty({ address: '4 Harbour Road' });
    api.store.put('property', {
      ...property,
      ownerName: 'Lost edit',
      revision: 2,
    });
    api.store.put(
      'settings',
      { ...api.store.getSettings(), revision: 2 },
      { id: 'settings-2' },
    );
    await app.syncNow();

    await restoreAndSignIn();

    const actual = await app.read('register');
    expect(actual).toMatchObject([{ id: property.id, revision: 1 }]);
    expect(app.state.account.settings.revision).toBe(1);
  });

  test('a phone clock that jumps during a download does not shorten the 30 days', async () => {
    await app.actions.issueDocument(createIssue(property));
    await app.waitForSync();
    app.phone.interceptRequest = (request, send) => {
      app.phone.clockOffsetMs += 45 * DAY_MS;
      return send(request);
    };
    await app.syncNow();
    app.phone.interceptRequest = passThrough;

    await restoreAndSignIn();

    expect(api.store.list('document')).toHaveLength(1);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])(
    'a record that synced %i days earlier is sent again %i times',
    async (dayCount, expected) => {
      await app.actions.issueDocument(createIssue(property));
      await app.waitForSync();
      serverOffsetMs = dayCount * DAY_MS;
      await app.syncNow();

      await restoreAndSignIn();

      expect(api.store.list('document')).toHaveLength(expected);
    },
  );
});
