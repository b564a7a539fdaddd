import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const keychain = {
  async get(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async set(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while a sync finishes on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },

  async remove(key) {
    await resetGenericPassword({ service: key });
  },
};
