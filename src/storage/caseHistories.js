import { saveRecords } from './records';
import { selectRows } from './select';

// The histories of this many recently opened properties are kept current, with the assigned ones.
const MAX_OPENED_COUNT = 200;

export async function saveCaseHistory(transaction, propertyId, history) {
  await saveRecords(transaction, 'document', history.documents);
  await saveRecords(transaction, 'caseEvent', history.events);
  await saveRecords(transaction, 'photo', history.photos);
  await transaction.execute(
    `INSERT INTO case_history (property_id, history_revision, permit_changes) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET
      history_revision = excluded.history_revision, permit_changes = excluded.permit_changes`,
    [
      propertyId,
      history.historyRevision,
      JSON.stringify(history.permitChanges),
    ],
  );
}

export async function markHistoryOpened(executor, propertyId, openedAt) {
  await executor.execute(
    `INSERT INTO case_history (property_id, opened_at) VALUES (?, ?)
    ON CONFLICT DO UPDATE SET opened_at = excluded.opened_at`,
    [propertyId, openedAt],
  );
}

export async function getPermitChanges(executor, propertyId) {
  const [row] = await selectRows(
    executor,
    'SELECT permit_changes FROM case_history WHERE property_id = ?',
    [propertyId],
  );
  return row ? JSON.parse(row.permit_changes) : [];
}

// A site that the server has not received has revision 0, and no history to download.
const IS_OUTDATED = `property.revision > 0
  AND coalesce(case_history.history_revision, -1) < property.history_revision`;

/** Resolves to the subset of `propertyIds` whose cached history lacks something. */
export async function filterOutdatedHistories(executor, propertyIds) {
  const rows = await selectRows(
    executor,
    `SELECT id FROM property LEFT JOIN case_history ON property_id = id
    WHERE id IN (SELECT value FROM json_each(?)) AND ${IS_OUTDATED}`,
    [JSON.stringify(propertyIds)],
  );
  return new Set(rows.map(row => row.id));
}

/** Resolves to the IDs of the opened and assigned properties to refresh, last opened first. */
export async function listHistoriesToRefresh(executor, { excludedIds, limit }) {
  const rows = await selectRows(
    executor,
    `SELECT id FROM property LEFT JOIN case_history ON property_id = id
    WHERE id IN (
      SELECT id FROM property WHERE is_assigned
      UNION ALL
      SELECT * FROM (
        SELECT property_id FROM case_history WHERE opened_at IS NOT NULL ORDER BY opened_at DESC LIMIT ?
      )
    ) AND merged_into_id IS NULL AND NOT is_stale AND ${IS_OUTDATED}
      AND id NOT IN (SELECT value FROM json_each(?))
    ORDER BY opened_at DESC LIMIT ?`,
    [MAX_OPENED_COUNT, JSON.stringify(excludedIds), limit],
  );
  return rows.map(row => row.id);
}

export async function markHistoriesOutdated(executor) {
  await executor.execute(
    `UPDATE case_history SET history_revision = NULL, permit_changes = '[]'`,
  );
}
