import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

// The library has one file per platform, and Jest resolves only those of iOS.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

function runOnAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function answerWith(statuses) {
  requestMultiple.mockClear().mockResolvedValue(statuses);
}

afterEach(() => jest.restoreAllMocks());

test('Android 12 asks to scan and to connect', async () => {
  runOnAndroid(31);
  answerWith({ [CONNECT]: 'granted', [SCAN]: 'granted' });
  expect(await permissions.request('bluetooth')).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith([CONNECT, SCAN]);
});

test('Android 11 has Bluetooth without a prompt', async () => {
  runOnAndroid(30);
  answerWith({});
  expect(await permissions.request('bluetooth')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('Bluetooth is blocked if either of its permissions is', async () => {
  runOnAndroid(34);
  answerWith({ [CONNECT]: 'granted', [SCAN]: 'blocked' });
  expect(await permissions.request('bluetooth')).toBe('blocked');
});

test('an approximate location counts as granted', async () => {
  runOnAndroid(34);
  answerWith({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });
  expect(await permissions.request('location')).toBe('granted');
});

test.each(['granted', 'denied', 'blocked', 'unavailable'])(
  'iOS reports a %s camera',
  async status => {
    answerWith({ 'ios.permission.CAMERA': status });
    expect(await permissions.request('camera')).toBe(status);
    expect(requestMultiple).toHaveBeenCalledWith(['ios.permission.CAMERA']);
  },
);
