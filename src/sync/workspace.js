import { createApiClient } from '../api/client';
import { openOfficerDatabase } from '../storage/database';
import { listPhotoItemIds } from '../storage/outbox';
import { getPhotoPath } from '../storage/photoFiles';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { openAccount } from './account';
import { createActions } from './actions';
import { createCache } from './cache';
import { createCorrectedClock } from './correctedClock';
import { readFeedState } from './downloader';
import { watchDate } from './dateWatcher';
import { openDrafts } from './drafts';
import { createSyncEngine } from './engine';
import { restoreReturnedRequests } from './returnedRequests';

async function createContext(
  { services, session, observer, onUnauthorized },
  database,
) {
  const { token, officerId } = session;
  const clock = createCorrectedClock(
    services.clock,
    (await readSyncState(database, 'clockOffset')) ?? 0,
  );
  const client = createApiClient({
    services,
    token,
    onUnauthorized,
    onServerTime: sample => {
      if (clock.addSample(sample)) {
        // If this write fails, the offset still holds until the app stops.
        writeSyncState(database, 'clockOffset', clock.getOffset()).catch(
          () => {},
        );
      }
    },
  });
  return {
    services,
    officerId,
    directory: `officers/${officerId}`,
    database,
    client,
    clock,
    observer,
  };
}

async function assembleWorkspace(options, context) {
  const { services, database, directory, client, clock, observer } = context;
  const { session, isNewSession, getRecentPosition } = options;
  const device = await services.device.getInfo();
  const account = await openAccount(context, { isNewSession });
  const drafts = await openDrafts(context);
  const engine = createSyncEngine(context, {
    token: session.token,
    onAccountChanged: account.reload,
    onDownloaded: () => restoreReturnedRequests(context, drafts),
  });
  observer.feedAdvanced(await readFeedState(database));
  const dateWatcher = watchDate(context, account);

  function getOrigin() {
    const { profile, settings } = account.get();
    const { id, fullName, badgeNo, role } = profile;
    return {
      officer: { id, fullName, badgeNo, role },
      time: new Date(clock.now()).toISOString(),
      timeZone: settings.timeZone,
      context: { position: getRecentPosition(), device },
    };
  }

  return {
    ...context,
    account,
    engine,
    cache: createCache(context, engine),
    actions: createActions(context, {
      drafts,
      uploader: engine.uploader,
      getOrigin,
    }),
    getRecentPosition,
    getFieldContext: () => getOrigin().context,
    getToday: dateWatcher.getToday,
    getPhotoPath: id => getPhotoPath(directory, id),

    /** Resolves to the IDs of the photos in a draft, unsent, or kept in case the server is restored. */
    async listRetainedPhotoIds() {
      // Drafts first: an issue moves photos from a draft to the outbox.
      const draftPhotoIds = drafts
        .list()
        .flatMap(draft => draft.photos.map(photo => photo.id));
      return new Set([...draftPhotoIds, ...(await listPhotoItemIds(database))]);
    },

    async close() {
      dateWatcher.stop();
      client.close();
      await engine.stop();
      await drafts.waitUntilIdle();
      await database.close();
    },
  };
}

/**
 * Opens one officer's database, directory, API client and sync engine. It needs the network only
 * for a new session. `observer` has one function for each event that the store follows.
 */
export async function openWorkspace(options) {
  const database = await openOfficerDatabase(
    options.services,
    options.session.officerId,
  );
  try {
    return await assembleWorkspace(
      options,
      await createContext(options, database),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
}
