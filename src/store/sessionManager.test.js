import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createIssue } from '../../test/fixtures/records';
import {
  limitToPath,
  loseRequest,
  passThrough,
} from '../../test/support/networkFaults';
import { startApp } from '../../test/support/startApp';
import { waitUntil } from '../../test/support/waitUntil';

let api;
let app;
let property;

beforeEach(async () => {
  api = createFakeApi();
  property = api.addProperty();
  app = await startApp(api);
});

async function createRedirectUrl(role) {
  await app.runtime.session.signIn();
  return api.authorize(app.phone.browserUrl, role);
}

async function openLink(url) {
  app.phone.openLink(url);
  await app.runtime.session.waitUntilIdle();
}

describe('sign-in', () => {
  test('loads the profile and the settings', async () => {
    await app.signIn('sworn');

    expect(app.session.status).toBe('signedIn');
    expect(app.state.account).toMatchObject({
      profile: { role: 'sworn' },
      settings: { revision: 1 },
    });
  });

  test('completes when the system killed the app while the browser was open', async () => {
    app.phone.launchUrl = await createRedirectUrl('sworn');

    await app.restart();

    expect(app.session.status).toBe('signedIn');
  });

  test('reports an account with no officer profile', async () => {
    await app.signIn('visitor');

    expect(app.session).toMatchObject({
      status: 'signedOut',
      problem: { code: 'no_officer_profile' },
    });
  });

  test('ignores a link with another state, and still accepts the right one', async () => {
    const url = await createRedirectUrl('sworn');

    await openLink(url.replace('state=', 'state=other'));
    const statusAfterOtherLink = app.session.status;
    await openLink(url);

    expect(statusAfterOtherLink).toBe('signedOut');
    expect(app.session.status).toBe('signedIn');
  });

  test('exchanges the code once when the link arrives twice', async () => {
    const url = await createRedirectUrl('sworn');

    await Promise.all([openLink(url), openLink(url)]);

    expect(
      api.requests.filter(({ route }) => route === 'POST /auth/session'),
    ).toHaveLength(1);
    expect(app.session.status).toBe('signedIn');
  });

  test('can be retried when the network drops before the settings arrive', async () => {
    app.phone.interceptRequest = limitToPath('/settings', loseRequest);
    await app.signIn('sworn');
    const failedSession = app.session;

    app.phone.interceptRequest = passThrough;
    await app.runtime.session.restore();

    expect(failedSession).toMatchObject({
      status: 'failed',
      problem: { code: 'network_unreachable' },
    });
    expect(app.session.status).toBe('signedIn');
  });
});

describe('a signed-in officer', () => {
  beforeEach(async () => {
    await app.signIn('control');
    await app.waitForSync();
  });

  async function createUnsentWork() {
    app.phone.setOnline(false);
    await app.actions.saveDraft(createIssue(property).draft);
    return app.actions.issueDocument(createIssue(property));
  }

  test('opens the app without waiting for a server that does not answer', async () => {
    api.latencyMs = 60000;

    await app.restart();

    expect(await app.read('property', property.id)).toMatchObject({
      address: property.address,
    });
  });

  test('returns to sign-in on 401, with drafts and outbox intact', async () => {
    const { id } = await createUnsentWork();
    api.endSessions();

    app.phone.setOnline(true);
    await waitUntil(() => app.session.status === 'signedOut');
    const { problem } = app.session;
    await app.signIn('control');
    await app.waitForSync();

    expect(problem.code).toBe('unauthenticated');
    expect(app.state.drafts).toHaveLength(1);
    expect(api.store.list('document')).toMatchObject([{ id }]);
  });

  test('ends the session on the server when signing out', async () => {
    await app.signOut();
    await app.restart();

    await waitUntil(() =>
      api.requests.some(({ route }) => route === 'DELETE /auth/session'),
    );
    expect(app.session.status).toBe('signedOut');
  });

  test('leaves work that the next officer neither sees nor sends', async () => {
    await createUnsentWork();
    await app.signOut();
    app.phone.setOnline(true);

    await app.signIn('sworn');
    await app.waitForSync();

    expect(app.state.drafts).toEqual([]);
    expect(await app.read('outboxItems')).toEqual([]);
    expect((await app.read('caseHistory', property.id)).documents).toEqual([]);
    expect(api.store.list('document')).toEqual([]);
  });

  test('has their work sent, in their name, when they return', async () => {
    const { id } = await createUnsentWork();
    await app.signOut();
    app.phone.setOnline(true);
    await app.signIn('sworn');
    await app.signOut();

    await app.signIn('control');
    await app.waitForSync();

    expect(api.store.list('document')).toMatchObject([
      { id, officerId: api.getProfile('control').id },
    ]);
  });

  test("has a database key that is not another officer's", async () => {
    await app.signOut();
    await app.signIn('sworn');

    const keys = [...app.phone.databases.values()].map(
      database => database.encryptionKey,
    );

    expect(new Set(keys).size).toBe(2);
    expect([...app.phone.keychainValues.values()]).toEqual(
      expect.arrayContaining(keys),
    );
  });
});

test('preferences survive a restart', async () => {
  await app.runtime.updatePreferences({ language: 'fr' });

  await app.restart();

  expect(app.runtime.store.getState().preferences).toEqual({
    language: 'fr',
    theme: 'system',
  });
});
