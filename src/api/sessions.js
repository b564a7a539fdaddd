import { createQuerySerializer } from 'openapi-fetch';

const SIGN_OUT_TIMEOUT_MS = 5000;

export function createAuthorizeUrl(
  serverUrl,
  { redirectUri, codeChallenge, state },
) {
  const query = createQuerySerializer()({ redirectUri, codeChallenge, state });
  return `${serverUrl}/auth/authorize?${query}`;
}

/** @returns {Promise<import('./schema.gen').components['schemas']['Session']>} */
export function createSession(client, body) {
  return client.request({
    method: 'POST',
    path: '/auth/session',
    body,
    isExpected: session => Boolean(session?.token && session.profile),
  });
}

export function deleteSession(client) {
  return client.request({
    method: 'DELETE',
    path: '/auth/session',
    timeoutMs: SIGN_OUT_TIMEOUT_MS,
  });
}

export function fetchProfile(client) {
  return client.request({
    method: 'GET',
    path: '/me',
    isExpected: profile => Boolean(profile?.permissions),
  });
}
