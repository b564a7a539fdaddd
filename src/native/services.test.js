import '../../test/fakes/nativeModules';
import { createFakePhone } from '../../test/fakes/phone';
import { createNativeServices } from './services';

jest.mock('../../dev/preview/public/deviceState.mjs', () => ({
  getState: () => ({}),
  subscribe: () => {},
}));

// Controls that only a fake has, and objects that belong to a library.
const IGNORED_MEMBERS =
  /^(navigatorOptions|graphics\.skia|printer\.(setFailure|getFailure|getJobs|subscribe))\b/;

/** Returns entries such as `files.readText: function`. */
function listMembers(services) {
  return Object.entries(services)
    .flatMap(([name, service]) =>
      typeof service === 'object'
        ? Object.entries(service).map(
            ([key, value]) => `${name}.${key}: ${typeof value}`,
          )
        : `${name}: ${typeof service}`,
    )
    .filter(member => !IGNORED_MEMBERS.test(member))
    .sort();
}

/** Provides the browser globals that the preview's fakes read while they are created. */
function createBrowserServices() {
  Object.assign(global, {
    addEventListener: () => {},
    location: new URL('http://localhost/'),
    history: { replaceState: () => {} },
    Worker: class {
      addEventListener() {}
    },
    CanvasKitInit: () => require('canvaskit-wasm/full')(),
    fetch: async () => Response.json({ serverUrl: 'http://localhost' }),
  });
  return require('../../dev/fakes/createBrowserServices').createBrowserServices();
}

const nativeMembers = listMembers(
  createNativeServices('https://aplomb.example'),
);

test("the preview's fakes have the same interface as the adapters", async () => {
  expect(listMembers(await createBrowserServices())).toEqual(nativeMembers);
});

test("each of Jest's fakes has the same interface as its adapter", () => {
  const services = createFakePhone({
    serverUrl: '',
    network: { WebSocket: class {} },
  }).startProcess();
  const expected = nativeMembers.filter(
    member => member.match(/^\w+/)[0] in services,
  );
  expect(listMembers(services)).toEqual(expected);
});

test('the server address loses a trailing slash', () => {
  expect(createNativeServices('https://aplomb.example/').serverUrl).toBe(
    'https://aplomb.example',
  );
});
