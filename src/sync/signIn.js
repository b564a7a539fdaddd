import { sha256 } from '@noble/hashes/sha2';
import { randomBytes } from '@noble/hashes/utils';
import { fromByteArray } from 'base64-js';
import { createApiClient } from '../api/client';
import { createAuthorizeUrl, createSession } from '../api/sessions';
import { AppError } from '../domain/appError';
import { storedSession, storedSignInAttempt } from '../storage/storedSession';

function encodeBase64Url(bytes) {
  return fromByteArray(bytes)
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Opens the organisation's sign-in page with a PKCE challenge. */
export async function beginSignIn({ serverUrl, keychain, signInBrowser }) {
  const codeVerifier = encodeBase64Url(randomBytes(32));
  const state = encodeBase64Url(randomBytes(16));
  await storedSignInAttempt.write(keychain, { state, codeVerifier });
  const codeChallenge = encodeBase64Url(
    sha256(Uint8Array.from(codeVerifier, letter => letter.charCodeAt(0))),
  );
  const url = createAuthorizeUrl(serverUrl, {
    redirectUri: signInBrowser.redirectUrl,
    codeChallenge,
    state,
  });
  await signInBrowser.open(url).catch(error => {
    throw new AppError('browser_unavailable', error.message);
  });
}

/**
 * Resolves to `{code, error, codeVerifier}` if `url` answers the sign-in in progress, and ends that
 * attempt. Any other link, a repeated one included, resolves to null.
 */
export async function acceptRedirect({ keychain, signInBrowser }, url) {
  if (!url?.startsWith(signInBrowser.redirectUrl)) {
    return null;
  }
  // React Native's URL class corrupts the query of a custom-scheme link that has a fragment.
  const query = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '');
  const attempt = await storedSignInAttempt.read(keychain);
  if (!attempt || attempt.state !== query.get('state')) {
    return null;
  }
  await storedSignInAttempt.remove(keychain);
  return {
    code: query.get('code'),
    error: query.get('error'),
    codeVerifier: attempt.codeVerifier,
  };
}

/** Exchanges the one-time code for a session, and stores it. */
export async function completeSignIn(services, { code, error, codeVerifier }) {
  if (!code) {
    throw new AppError(error ?? 'sign_in_failed', 'The redirect has no code');
  }
  const device = await services.device.getInfo();
  const { token, profile } = await createSession(
    createApiClient({ services }),
    { code, codeVerifier, device },
  );
  const session = { token, officerId: profile.id };
  await storedSession.write(services.keychain, session);
  return session;
}
