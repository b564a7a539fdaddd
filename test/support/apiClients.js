import { createApiClient } from '../../src/api/client';
import { fetchChanges } from '../../src/api/changes';
import {
  acceptRedirect,
  beginSignIn,
  completeSignIn,
} from '../../src/sync/signIn';
import { createFakePhone } from '../fakes/phone';

/** Signs in as `role` and resolves to the app's API client, with shorthands and no sync. */
export async function signInClient(backend, role) {
  const phone = createFakePhone(backend);
  const services = phone.startProcess();
  await beginSignIn(services);
  const redirect = await acceptRedirect(
    services,
    await backend.authorize(phone.browserUrl, role),
  );
  const { token, officerId } = await completeSignIn(services, redirect);
  const client = createApiClient({ services, token });
  return {
    ...client,
    services,
    token,
    officerId,
    get: (path, query) =>
      client.request({ method: 'GET', path, params: { query } }),
    post: (path, body) => client.request({ method: 'POST', path, body }),
    put: (path, body) => client.request({ method: 'PUT', path, body }),
  };
}

/** Follows the feed to its end. Resolves to the cursor, and `list(entity)` for the latest values. */
export async function readFeed(client, initialCursor) {
  const changes = [];
  let page = { nextCursor: initialCursor };
  do {
    page = await fetchChanges(client, page.nextCursor);
    changes.push(...page.items);
  } while (page.hasMore);
  return {
    cursor: page.nextCursor,
    list(entity) {
      const values = changes.flatMap(change => change[entity] ?? []);
      return [
        ...new Map(
          values.map(value => [value.id ?? value.revision, value]),
        ).values(),
      ];
    },
  };
}

export async function readAllPages(client, path) {
  const items = [];
  let cursor;
  do {
    const page = await client.get(path, { cursor, limit: 1000 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
