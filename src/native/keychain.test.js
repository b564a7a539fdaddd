import { nativeModules } from '../../test/fakes/nativeModules';
import { keychain } from './keychain';

const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
  nativeModules.RNKeychainManager;

test('reads a stored value', async () => {
  getGenericPasswordForOptions.mockResolvedValue({ password: 'token' });
  expect(await keychain.get('session')).toBe('token');
});

test('an absent key is null', async () => {
  getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await keychain.get('session')).toBeNull();
});

test('a failed read is not reported as an absent key', async () => {
  getGenericPasswordForOptions.mockRejectedValue(new Error('locked'));
  await expect(keychain.get('databaseKey')).rejects.toThrow('locked');
});

test('each key has its own entry, bound to this device', async () => {
  setGenericPasswordForOptions.mockResolvedValue({ service: 'session' });
  await keychain.set('session', 'token');
  expect(setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      service: 'session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'session',
    'token',
  );
});

test('a write that the keychain declines fails', async () => {
  setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychain.set('session', 'token')).rejects.toThrow('session');
});
