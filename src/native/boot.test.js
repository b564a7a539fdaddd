import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { nativeModules } from '../../test/fakes/nativeModules';

const SERVER_URL = 'https://aplomb.example';
const SIGN_IN_LABEL = 'Sign in with your organisation';
const WAIT_OPTIONS = { timeout: 20000 };

/** Node has these, and Hermes does not. */
function removeNodeGlobals() {
  delete global.crypto;
  delete global.structuredClone;
  delete global.TextDecoder;
  delete AbortSignal.timeout;
  delete Intl.PluralRules;
}

function attachKeychain() {
  const passwords = new Map();
  Object.assign(nativeModules.RNKeychainManager, {
    getGenericPasswordForOptions: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPasswordForOptions: async ({ service }, _username, password) =>
      passwords.set(service, password),
    resetGenericPasswordForOptions: async ({ service }) =>
      passwords.delete(service),
  });
}

/** Presses the sign-in button, and returns the URL that the server would redirect to. */
async function startSignIn() {
  render(<Root serverUrl={SERVER_URL} />);
  fireEvent.press(await screen.findByText(SIGN_IN_LABEL, {}, WAIT_OPTIONS));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled(), WAIT_OPTIONS);
  const state = new URL(Linking.openURL.mock.lastCall[0]).searchParams.get(
    'state',
  );
  return `aplomb://sign-in?code=one-time-code&state=${state}`;
}

async function readSessionRequest() {
  await waitFor(() => expect(fetch).toHaveBeenCalled(), WAIT_OPTIONS);
  const [request] = fetch.mock.lastCall;
  return { url: request.url, ...(await request.json()) };
}

/** Evaluates index.js, and returns the component that it registers. */
function loadRoot() {
  // Node loads its fetch classes on first use, and needs the globals for that.
  new Request(SERVER_URL).clone();
  removeNodeGlobals();
  // Without this hook the polyfill assumes a remote debugger, and skips its native module.
  global.nativeCallSyncHook = () => {};
  nativeModules.RNGetRandomValues.getRandomBase64 = byteCount =>
    Buffer.alloc(byteCount, 7).toString('base64');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Aplomb',
  );
  return getComponent();
}

const Root = loadRoot();

beforeEach(() => {
  attachKeychain();
  Linking.openURL.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
  global.fetch = jest.fn(async () => new Response('', { status: 503 }));
});

test('index.js starts the app and reaches Sign-in', async () => {
  render(<Root serverUrl={SERVER_URL} />);
  expect(
    await screen.findByText(SIGN_IN_LABEL, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});

test('the sign-in redirect reaches a running app', async () => {
  const url = await startSignIn();
  const [, listener] = Linking.addEventListener.mock.lastCall;

  await act(async () => listener({ url }));

  expect(await readSessionRequest()).toMatchObject({
    url: `${SERVER_URL}/auth/session`,
    code: 'one-time-code',
  });
});

test('the sign-in redirect starts an app that the system had ended', async () => {
  Linking.getInitialURL.mockResolvedValue(await startSignIn());
  screen.unmount();

  render(<Root serverUrl={SERVER_URL} />);

  expect(await readSessionRequest()).toMatchObject({
    url: `${SERVER_URL}/auth/session`,
    code: 'one-time-code',
  });
});
