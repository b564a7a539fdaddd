import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createIssue } from '../../test/fixtures/records';
import { limitToPath, loseReply } from '../../test/support/networkFaults';
import { startApp } from '../../test/support/startApp';
import { waitUntil } from '../../test/support/waitUntil';

let api;
let property;

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  api = createFakeApi();
  property = api.addProperty();
});

afterEach(() => jest.useRealTimers());

async function advanceSeconds(seconds) {
  for (let second = 0; second < seconds; second++) {
    await jest.advanceTimersByTimeAsync(1000);
  }
}

async function startConnectedApp(role) {
  const app = await startApp(api, role);
  await waitUntil(() => api.hub.countConnections() === 1);
  return app;
}

function waitForNumber(app, id) {
  return waitUntil(async () => (await app.read('document', id)).number);
}

test('the hub brings a number whose reply was lost, with no timer', async () => {
  const app = await startConnectedApp('control');
  app.phone.interceptRequest = limitToPath('/summonses', loseReply);

  const { id } = await app.actions.issueDocument(createIssue(property));
  await waitForNumber(app, id);

  expect((await app.read('document', id)).number).toBe(
    api.store.list('document')[0].number,
  );
});

test('with the hub down, polling brings the same number', async () => {
  api.isHubEnabled = false;
  const app = await startApp(api, 'control');
  app.phone.interceptRequest = limitToPath('/summonses', loseReply);
  const { id } = await app.actions.issueDocument(createIssue(property));

  await advanceSeconds(60);
  await waitForNumber(app, id);

  expect((await app.read('document', id)).number).toBe(
    api.store.list('document')[0].number,
  );
});

test('after the server is away for five minutes, the hub reconnects and the number arrives', async () => {
  const app = await startConnectedApp('control');
  api.setOffline(true);
  const { id } = await app.actions.issueDocument(createIssue(property));
  await advanceSeconds(300);

  api.setOffline(false);
  await advanceSeconds(30);
  await waitForNumber(app, id);

  expect(api.hub.countConnections()).toBe(1);
});

test('a hub that was down at start-up connects after the next poll', async () => {
  api.isHubEnabled = false;
  await startApp(api, 'control');

  api.isHubEnabled = true;
  await advanceSeconds(60);
  await waitUntil(() => api.hub.countConnections() > 0);

  expect(api.hub.countConnections()).toBe(1);
});

test('in the background, the app neither polls nor keeps the hub open', async () => {
  const app = await startConnectedApp('control');
  app.phone.setActive(false);
  const requestCount = api.requests.length;

  await advanceSeconds(180);

  expect(api.requests).toHaveLength(requestCount);
  expect(api.hub.countConnections()).toBe(0);
});

test('a session that the server ends returns the app to sign-in, with no timer', async () => {
  const app = await startConnectedApp('control');

  api.endSessions();
  await waitUntil(() => app.session.status !== 'signedIn');

  expect(app.session).toMatchObject({
    status: 'signedOut',
    problem: { code: 'unauthenticated' },
  });
});

test('signing out closes the hub', async () => {
  const app = await startConnectedApp('control');

  await app.signOut();
  await advanceSeconds(60);

  expect(api.hub.countConnections()).toBe(0);
});
