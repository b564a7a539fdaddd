import { fetchCaseHistory } from '../api/properties';
import {
  listHistoriesToRefresh,
  saveCaseHistory,
} from '../storage/caseHistories';

const BATCH_SIZE = 4;

/**
 * Downloads the outdated case histories of the opened and assigned properties. The list is read
 * again for each batch, so a property that the officer opens meanwhile comes next.
 */
export async function refreshHistories({ database, client, observer }) {
  const attemptedIds = [];

  async function refreshHistory(propertyId) {
    const history = await fetchCaseHistory(client, propertyId);
    await database.transaction(transaction =>
      saveCaseHistory(transaction, propertyId, history),
    );
  }

  for (;;) {
    const propertyIds = await listHistoriesToRefresh(database, {
      excludedIds: attemptedIds,
      limit: BATCH_SIZE,
    });
    if (propertyIds.length === 0) {
      return;
    }
    attemptedIds.push(...propertyIds);
    const results = await Promise.allSettled(propertyIds.map(refreshHistory));
    observer.dataChanged(['Record']);
    // One history that always fails must not hold back the others.
    if (results.every(result => result.status === 'rejected')) {
      throw results[0].reason;
    }
  }
}
