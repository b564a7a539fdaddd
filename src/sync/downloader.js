import { fetchChanges } from '../api/changes';
import { fetchAssignedProperties } from '../api/properties';
import { markHistoriesOutdated } from '../storage/caseHistories';
import {
  deleteItemsReceivedBefore,
  requeueAfterRestore,
} from '../storage/outbox';
import {
  deleteStaleProperties,
  markPropertiesStale,
  saveProperties,
} from '../storage/properties';
import { deleteDownloadedRecords, saveRecords } from '../storage/records';
import { markSettingsStale, saveSettings } from '../storage/settings';
import { readSyncState, writeSyncState } from '../storage/syncState';

const RECORD_ENTITIES = ['document', 'caseEvent', 'photo', 'signatureRequest'];
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

// `progress` exists during a full download. It is stored with the cursor, so both resume together.
const INITIAL_FEED_STATE = { progress: { receivedCount: 0 } };

function pickEntities(page, entity) {
  return page.items.map(change => change[entity]).filter(Boolean);
}

function advanceFeedState({ progress, completedAt }, page, now) {
  if (!page.hasMore) {
    return { cursor: page.nextCursor, completedAt: now };
  }
  return {
    cursor: page.nextCursor,
    completedAt,
    progress: progress && {
      receivedCount: progress.receivedCount + page.items.length,
      totalCount: page.totalCount ?? progress.totalCount,
    },
  };
}

export async function readFeedState(executor) {
  return (await readSyncState(executor, 'feed')) ?? INITIAL_FEED_STATE;
}

/** Follows the change feed. Calls of the returned function must not overlap. */
export function createDownloader(
  context,
  { onAccountChanged, onAssignedSaved, withUploadsPaused },
) {
  const { database, client, clock, officerId, observer } = context;

  function publishFeedState({ progress, completedAt }) {
    observer.feedAdvanced({ progress, completedAt });
  }

  async function downloadAssignedProperties() {
    let cursor;
    do {
      const page = await fetchAssignedProperties(client, cursor);
      await saveProperties(database, page.items, officerId);
      observer.dataChanged(['Property']);
      cursor = page.nextCursor;
    } while (cursor);
    onAssignedSaved();
  }

  async function savePage(transaction, page, feedState) {
    await saveProperties(
      transaction,
      pickEntities(page, 'property'),
      officerId,
    );
    for (const entity of RECORD_ENTITIES) {
      await saveRecords(transaction, entity, pickEntities(page, entity));
    }
    for (const settings of pickEntities(page, 'settings')) {
      await saveSettings(transaction, settings);
    }
    for (const profile of pickEntities(page, 'profile')) {
      await writeSyncState(transaction, 'profile', profile);
    }
    if (!page.hasMore) {
      await deleteStaleProperties(transaction);
      // The server has just accepted the cursor, so it has not lost these items to a restore.
      await deleteItemsReceivedBefore(
        transaction,
        clock.getLastServerTime() - RETENTION_MS,
      );
    }
    await writeSyncState(transaction, 'feed', feedState);
  }

  async function followFeed() {
    let feedState = await readFeedState(database);
    publishFeedState(feedState);
    if (!feedState.cursor) {
      await downloadAssignedProperties();
    }
    let page;
    do {
      page = await fetchChanges(client, feedState.cursor);
      feedState = advanceFeedState(feedState, page, clock.now());
      await database.transaction(transaction =>
        savePage(transaction, page, feedState),
      );
      if (page.items.some(change => change.profile || change.settings)) {
        await onAccountChanged();
      }
      if (page.items.length > 0) {
        observer.dataChanged(['Property', 'Record', 'Outbox']);
      }
      publishFeedState(feedState);
    } while (page.hasMore);
  }

  /** The register stays usable until the new download has replaced it. */
  async function resetAfterRestore() {
    await database.transaction(async transaction => {
      await requeueAfterRestore(transaction);
      await deleteDownloadedRecords(transaction);
      await markHistoriesOutdated(transaction);
      await markPropertiesStale(transaction);
      await markSettingsStale(transaction);
      await writeSyncState(transaction, 'feed', INITIAL_FEED_STATE);
    });
    observer.dataChanged(['Record', 'Outbox']);
  }

  return async function downloadChanges() {
    try {
      await followFeed();
    } catch (error) {
      if (error.status !== 410) {
        throw error;
      }
      await withUploadsPaused(resetAfterRestore);
      await followFeed();
    }
  };
}
