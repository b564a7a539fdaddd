const getStorageKey = key => `keychain:${key}`;

export const keychain = {
  get: async key => localStorage.getItem(getStorageKey(key)),
  set: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  remove: async key => localStorage.removeItem(getStorageKey(key)),
};
