// The keychain holds the session `{token, officerId}`, and the secrets of a sign-in in progress
// `{state, codeVerifier}`: the system may kill the app while the browser is open.

function createKeychainEntry(key) {
  return {
    read: async keychain => JSON.parse(await keychain.get(key)),
    write: (keychain, value) => keychain.set(key, JSON.stringify(value)),
    remove: keychain => keychain.remove(key),
  };
}

export const storedSession = createKeychainEntry('session');
export const storedSignInAttempt = createKeychainEntry('signInAttempt');
