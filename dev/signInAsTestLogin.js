const { createHash, randomBytes } = require('node:crypto');
const testLogins = require('./testLogins.json');

const REDIRECT_URI = 'http://127.0.0.1/signed-in';
const DEVICE = {
  id: 'dev-tools',
  model: 'Command line',
  systemName: 'Node.js',
  systemVersion: process.versions.node,
  appVersion: 'dev',
};

function getTestLogin(key) {
  const login = testLogins.find(testLogin => testLogin.key === key);
  if (!login) {
    const keys = testLogins.map(testLogin => testLogin.key).join(', ');
    throw new Error(`Test login must be one of ${keys}; got ${key}`);
  }
  return login;
}

async function fetchRedirectUrl(url) {
  const response = await fetch(url, { redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(
      `${url.pathname} answered ${response.status}, expected a redirect: ${await response.text()}`,
    );
  }
  return new URL(location, url);
}

/** Plays the system browser: resolves to the URL that the server finally redirects to. */
async function followAuthorizeUrl(authorizeUrl, key) {
  const { email } = getTestLogin(key);
  const loginUrl = await fetchRedirectUrl(new URL(authorizeUrl));
  loginUrl.searchParams.set('email', email);
  const callbackUrl = await fetchRedirectUrl(loginUrl);
  return (await fetchRedirectUrl(callbackUrl)).href;
}

/** Runs the real sign-in flow on a dev server, and resolves to the API's `Session`. */
async function signInAsTestLogin(serverUrl, key) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const authorizeUrl = new URL('/auth/authorize', serverUrl);
  authorizeUrl.search = new URLSearchParams({
    redirectUri: REDIRECT_URI,
    codeChallenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    state: randomBytes(16).toString('base64url'),
  });

  const { searchParams } = new URL(await followAuthorizeUrl(authorizeUrl, key));
  if (searchParams.has('error')) {
    throw new Error(`Sign-in as ${key} failed: ${searchParams.get('error')}`);
  }

  const response = await fetch(new URL('/auth/session', serverUrl), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      code: searchParams.get('code'),
      codeVerifier,
      device: DEVICE,
    }),
  });
  if (!response.ok) {
    throw new Error(
      `POST /auth/session answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

module.exports = { followAuthorizeUrl, getTestLogin, signInAsTestLogin };
