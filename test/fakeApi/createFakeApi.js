import { createId } from '../../src/domain/id';
import { createDocumentRoutes, NUMBER_PREFIXES } from './documents';
import { createEventRoutes } from './events';
import { createFakeHub } from './hub';
import { createMapRoutes } from './map';
import { createPhotoRoutes } from './photos';
import { Problem } from './problem';
import { createRegisterRoutes, putProperty } from './register';
import { createProfiles, createSettings } from './seed';
import { createSessions } from './sessions';
import { Store } from './store';

const SERVER_URL = 'https://aplomb.invalid';
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

async function readBody(request) {
  if (!request.headers.get('Content-Type')?.startsWith('multipart/')) {
    const text = await request.text();
    return text ? JSON.parse(text) : undefined;
  }
  const { file, ...fields } = Object.fromEntries(await request.formData());
  return { ...fields, file: new Uint8Array(await file.arrayBuffer()) };
}

async function parseRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  return {
    route: `${request.method} ${pathname.replace(UUID, '{id}')}`,
    id: UUID.exec(pathname)?.[0],
    query: Object.fromEntries(searchParams),
    headers: request.headers,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    body: await readBody(request),
  };
}

function waitForLatency(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}

/**
 * The API in memory, with one officer for each role. `test/contract/` keeps it in line with the
 * Go server. Its switches are `latencyMs`, `setOffline` and `refuse`.
 */
export function createFakeApi({ clock = { now: () => Date.now() } } = {}) {
  const store = new Store(clock);
  store.put('settings', createSettings(), { id: 'settings-1' });
  createProfiles().forEach(profile =>
    store.put('profile', profile, { ownerId: profile.id }),
  );

  let isOffline = false;
  const refusals = new Set();
  const sessions = createSessions(store, () => hub.closeEndedSessions());
  const hub = createFakeHub({
    findOfficer: sessions.findOfficer,
    isReachable: () => !isOffline && api.isHubEnabled,
  });
  const routes = [
    ...sessions.routes,
    ...createRegisterRoutes(store),
    ...createDocumentRoutes(store, {
      serverUrl: SERVER_URL,
      notify: hub.notify,
    }),
    ...createEventRoutes(store),
    ...createPhotoRoutes(store),
    ...createMapRoutes(store),
  ];

  function createJsonResponse(status, body, contentType) {
    const headers = {
      'Content-Type': contentType,
      Date: new Date(clock.now()).toUTCString(),
    };
    return new Response(status === 204 ? null : JSON.stringify(body), {
      status,
      headers,
    });
  }

  function dispatchRequest(request) {
    const {
      handle,
      status = 200,
      isPublic,
    } = routes.find(({ route }) => route === request.route) ?? {};
    const officer = sessions.findOfficer(request.token);
    if (!officer && !isPublic) {
      throw new Problem(401, 'unauthenticated');
    }
    const refusal = [...refusals].find(({ matches }) => matches(request));
    if (refusal) {
      throw new Problem(refusal.status, refusal.code);
    }
    if (!handle) {
      throw new Problem(404, 'not_found');
    }
    const result = handle({ ...request, officer });
    return result instanceof Response
      ? result
      : createJsonResponse(status, result, 'application/json');
  }

  async function fetch(input, init) {
    const httpRequest = new Request(input, init);
    if (api.latencyMs > 0) {
      await waitForLatency(api.latencyMs, httpRequest.signal);
    }
    if (isOffline) {
      throw new TypeError('Network request failed');
    }
    const request = await parseRequest(httpRequest);
    api.requests.push(request);
    try {
      return dispatchRequest(request);
    } catch (error) {
      if (error instanceof Problem) {
        return createJsonResponse(
          error.body.status,
          error.body,
          'application/problem+json',
        );
      }
      throw error;
    }
  }

  const api = {
    serverUrl: SERVER_URL,
    network: { fetch, WebSocket: hub.WebSocket },
    authorize: sessions.authorize,
    store,
    hub,
    /** Every request received, as `{route, id, query, headers, token, body}`. */
    requests: [],
    latencyMs: 0,
    isHubEnabled: true,
    endSessions: sessions.endAll,

    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      if (isOffline) {
        hub.closeAll();
      }
    },

    /** Answers with this problem while `matches(request)`. Returns the function that ends it. */
    refuse(matches, status, code) {
      const refusal = { matches, status, code };
      refusals.add(refusal);
      return () => refusals.delete(refusal);
    },

    getProfile: role =>
      store.list('profile').find(profile => profile.role === role),

    addProperty(fields) {
      const id = createId();
      return putProperty(store, {
        id,
        parcelRef: id,
        address: '18 Acacia Avenue',
        lat: 43.3,
        lon: 5.37,
        ...fields,
      });
    },

    restore(backup) {
      store.restore(backup, Object.values(NUMBER_PREFIXES));
      sessions.endAll();
    },
  };
  return api;
}
