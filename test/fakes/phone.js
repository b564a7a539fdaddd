import { createFakeDatabaseService } from './database';
import { createEmitter } from './emitter';
import { createFakeFileService } from './files';

const REDIRECT_URL = 'aplomb://sign-in';

/**
 * A phone whose storage outlasts the app's process. Set its members to change what the services do.
 *
 * @param {{serverUrl: string, network: object}} backend the fake API or a Go server
 */
export function createFakePhone(backend) {
  const storage = {
    files: new Map(),
    databases: new Map(),
    externalFiles: new Map(),
  };
  const keychainValues = new Map();
  const connectivity = createEmitter();
  const appState = createEmitter();
  const links = createEmitter();
  const positions = createEmitter();

  function createServices(process) {
    const checkAlive = () => {
      phone.onOperation();
      if (process.isKilled) {
        throw new Error('The process was killed');
      }
    };
    const wrapOperation =
      operation =>
      async (...args) => {
        checkAlive();
        return operation(...args);
      };

    const disk = {
      ...storage,
      rootDirectory: phone.rootDirectory,
      beforeRead: checkAlive,
      beforeWrite() {
        checkAlive();
        if (phone.isDiskFull()) {
          throw Object.assign(new Error('database or disk is full'), {
            code: 'disk_full',
          });
        }
      },
    };
    const clock = { now: () => Date.now() + phone.clockOffsetMs };
    const network = {
      WebSocket: backend.network.WebSocket,
      fetch: wrapOperation(async request => {
        if (!phone.isOnline) {
          throw new TypeError('Network request failed');
        }
        const response = await phone.interceptRequest(
          request,
          backend.network.fetch,
        );
        checkAlive();
        return response;
      }),
    };

    return {
      serverUrl: backend.serverUrl,
      clock,
      network,
      connectivity: {
        isOnline: async () => phone.isOnline,
        subscribe: connectivity.subscribe,
      },
      appState: { subscribe: appState.subscribe },
      keychain: {
        get: wrapOperation(key => keychainValues.get(key) ?? null),
        set: wrapOperation((key, value) => keychainValues.set(key, value)),
        remove: wrapOperation(key => keychainValues.delete(key)),
      },
      database: createFakeDatabaseService(disk),
      files: createFakeFileService(disk, { clock, network }),
      signInBrowser: {
        redirectUrl: REDIRECT_URL,
        open: wrapOperation(url => {
          phone.browserUrl = url;
        }),
        getInitialUrl: async () => phone.launchUrl,
        subscribe: links.subscribe,
      },
      permissions: {
        check: async name => phone.permissions[name],
        request: async name => phone.permissions[name],
        openSettings: async () => {},
      },
      location: {
        getCurrentPosition: () => new Promise(positions.subscribe),
        watchPosition: positions.subscribe,
      },
      device: { getInfo: async () => phone.device, getLanguage: () => 'en' },
    };
  }

  let currentProcess = { isKilled: true };

  const phone = {
    ...storage,
    keychainValues,
    rootDirectory: '/app/documents',
    device: {
      id: 'test-phone',
      model: 'Test phone',
      systemName: 'Android',
      systemVersion: '15',
      appVersion: '1.0.0',
    },
    permissions: {
      camera: 'granted',
      location: 'granted',
      bluetooth: 'granted',
    },
    isOnline: true,
    clockOffsetMs: 0,
    /** The link that starts the app, and the last page that the app opened in the browser. */
    launchUrl: null,
    browserUrl: null,
    /** Called before each storage or network operation, and for each write. */
    onOperation: () => {},
    isDiskFull: () => false,
    /** Stands between the phone and the server. */
    interceptRequest: (request, send) => send(request),

    setOnline(isOnline) {
      phone.isOnline = isOnline;
      connectivity.emit(isOnline);
    },
    setActive: appState.emit,
    openLink: links.emit,
    emitPosition: positions.emit,

    /** Returns the `services` of a new process. */
    startProcess() {
      currentProcess = { isKilled: false };
      return createServices(currentProcess);
    },

    isProcessKilled: () => currentProcess.isKilled,

    /** From now on, nothing that the process does reaches storage or the network. */
    killProcess() {
      currentProcess.isKilled = true;
    },
  };
  return phone;
}
