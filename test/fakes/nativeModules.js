// Import this before any adapter. It replaces the native half of each phone-only library, so that
// tests run the libraries' own JavaScript.
import { NativeModules } from 'react-native';

/** Any method that `members` lacks is a Jest mock that resolves to undefined. */
function createModule(members = {}) {
  return new Proxy(members, {
    get(target, name) {
      if (!(name in target) && typeof name === 'string' && name !== 'then') {
        target[name] = jest.fn(async () => undefined);
      }
      return target[name];
    },
  });
}

const withConstants = constants =>
  createModule({ ...constants, getConstants: () => constants });

export const nativeModules = {
  BluetoothPrinter: createModule(),
  ImagePicker: createModule(),
  OPSQLite: withConstants({}),
  ReactNativeBlobUtil: withConstants({}),
  ReactNativeFs: withConstants({
    DocumentDirectoryPath: '/data/Documents',
    CachesDirectoryPath: '/data/Caches',
  }),
  RNCGeolocation: createModule(),
  RNCNetInfo: createModule({
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  }),
  RNCWebViewModule: createModule(),
  RNDeviceInfo: withConstants({
    model: 'iPhone 15',
    systemName: 'iOS',
    systemVersion: '18.1',
    appVersion: '1.0.0',
  }),
  RNDocumentPicker: createModule(),
  RNGetRandomValues: createModule(),
  RNKeychainManager: createModule(),
  RNMapsAirModule: createModule(),
  RNPermissions: createModule({
    check: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
  }),
  RNShare: withConstants({}),
};
Object.assign(NativeModules, nativeModules);

// React Native's is native, and Node 20 has none.
global.WebSocket = class {};

/** The object that op-sqlite's native half installs through JSI. */
export const sqliteProxy = createModule();
global.__OPSQLiteProxy = sqliteProxy;

// These two are JSI objects throughout, so the libraries are replaced whole.
jest.mock('@shopify/react-native-skia', () => ({
  Skia: { Typeface: {} },
  loadData: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
