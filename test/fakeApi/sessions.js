import { createHash, randomUUID } from 'node:crypto';
import { Problem, validateBody } from './problem';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export function createSessions(store, onSessionsEnded) {
  const grantsByCode = new Map();
  const officerIdsByToken = new Map();

  /** Plays the browser's part: returns the URL that the server redirects to for `role`. */
  function authorize(authorizeUrl, role) {
    const query = new URL(authorizeUrl).searchParams;
    const profile = store
      .list('profile')
      .find(candidate => candidate.role === role);
    const code = randomUUID();
    grantsByCode.set(code, {
      profile,
      codeChallenge: query.get('codeChallenge'),
    });
    const result = profile ? { code } : { error: 'no_officer_profile' };
    return `${query.get('redirectUri')}?${new URLSearchParams({ ...result, state: query.get('state') })}`;
  }

  function createSession({ body }) {
    validateBody('SessionInput', body);
    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    if (
      grant?.codeChallenge !==
      createHash('sha256').update(body.codeVerifier).digest('base64url')
    ) {
      throw new Problem(401, 'sign_in_failed');
    }
    const token = randomUUID();
    officerIdsByToken.set(token, grant.profile.id);
    const expiresAt = new Date(
      store.clock.now() + SESSION_LIFETIME_MS,
    ).toISOString();
    return { token, expiresAt, profile: grant.profile };
  }

  function endSessions(tokens) {
    tokens.forEach(token => officerIdsByToken.delete(token));
    onSessionsEnded();
  }

  function updateSignature({ officer, body }) {
    validateBody('SignatureInput', body);
    return store.put('profile', {
      ...officer,
      signatureUrl: body.signatureUrl,
    });
  }

  return {
    authorize,
    findOfficer: token => store.find('profile', officerIdsByToken.get(token)),
    endAll: () => endSessions([...officerIdsByToken.keys()]),
    routes: [
      {
        route: 'POST /auth/session',
        status: 201,
        isPublic: true,
        handle: createSession,
      },
      {
        route: 'DELETE /auth/session',
        status: 204,
        handle: ({ token }) => endSessions([token]),
      },
      { route: 'GET /me', handle: ({ officer }) => officer },
      { route: 'PUT /me/signature', handle: updateSignature },
    ],
  };
}
