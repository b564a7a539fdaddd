import { createRecordSearchText } from './records';
import { selectRows } from './select';

// An item is `pending` until the server has it (`synced`) or refuses it (`failed`). The officer can
// send a failed item again, or leave it on the phone for good (`abandoned`). "Sending" is never
// stored, so a killed app leaves nothing stuck.

function parseItem(row) {
  return {
    id: row.id,
    entity: row.entity,
    path: row.path,
    status: row.status,
    body: row.body,
    record: JSON.parse(row.json),
    draft: JSON.parse(row.draft),
  };
}

/** Resolves to false, and changes nothing, if an item has this record's ID already. */
export async function insertItem(
  executor,
  { entity, path, body, record, dependencyIds, draft, createdAt },
) {
  const rows = await selectRows(
    executor,
    `INSERT INTO outbox (id, entity, type, property_id, status, created_at, dependency_ids,
      search_text, path, json, body, draft)
    VALUES (?, ?, ?, ?, 'pending', ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      record.id,
      entity,
      record.type ?? null,
      record.propertyId ?? record.id,
      createdAt,
      JSON.stringify(dependencyIds),
      createRecordSearchText(record),
      path,
      JSON.stringify(record),
      body,
      draft ? JSON.stringify(draft) : null,
    ],
  );
  return rows.length > 0;
}

export async function getItem(executor, id) {
  const [row] = await selectRows(
    executor,
    'SELECT * FROM outbox WHERE id = ?',
    [id],
  );
  return row ? parseItem(row) : null;
}

/** Resolves to the oldest pending photo, or other item, that waits for no other item. */
export async function findSendableItem(executor, { isPhoto, excludedIds }) {
  const [row] = await selectRows(
    executor,
    `SELECT * FROM outbox
    WHERE status = 'pending' AND (entity = 'photo') = ?
      AND id NOT IN (SELECT value FROM json_each(?))
      AND NOT EXISTS (
        SELECT 1 FROM json_each(outbox.dependency_ids) CROSS JOIN outbox AS dependency
        ON dependency.id = value WHERE dependency.status IN ('pending', 'failed')
      )
    ORDER BY sequence LIMIT 1`,
    [Number(isPhoto), JSON.stringify(excludedIds)],
  );
  return row ? parseItem(row) : null;
}

export async function markItemSynced(executor, record, syncedAt) {
  await executor.execute(
    `UPDATE outbox SET status = 'synced', settled_at = ?, received_at = ?, problem = NULL,
      search_text = ?, json = ?
    WHERE id = ?`,
    [
      syncedAt,
      Date.parse(record.receivedAt ?? record.createdAt),
      createRecordSearchText(record),
      JSON.stringify(record),
      record.id,
    ],
  );
}

export async function markItemFailed(executor, id, problem) {
  await executor.execute(
    `UPDATE outbox SET status = 'failed', problem = ? WHERE id = ?`,
    [JSON.stringify(problem), id],
  );
}

/** Makes the failed item `id` pending again, or every failed item if `id` is null. */
export async function requeueFailedItems(executor, id) {
  await executor.execute(
    `UPDATE outbox SET status = 'pending', problem = NULL
    WHERE status = 'failed' AND id = coalesce(?, id)`,
    [id],
  );
}

/**
 * Abandons a failed item with its photos and events. A dependent document may be on paper, so it
 * stays in the queue and gets the server's own answer.
 */
export async function abandonFailedItem(executor, id, abandonedAt) {
  await executor.execute(
    `WITH RECURSIVE abandoned (id) AS (
      SELECT id FROM outbox WHERE id = ? AND status = 'failed'
      UNION
      SELECT outbox.id FROM abandoned, outbox, json_each(outbox.dependency_ids) AS dependency
      WHERE dependency.value = abandoned.id AND status = 'pending' AND entity IN ('photo', 'caseEvent')
    )
    UPDATE outbox SET status = 'abandoned', settled_at = ? WHERE id IN abandoned`,
    [id, abandonedAt],
  );
}

/**
 * Queues the retained items again, for a server that was restored from a backup. A failed item may
 * have failed for want of one of them.
 */
export async function requeueAfterRestore(executor) {
  // An item whose reply was lost knows its number only from the downloaded copy.
  await executor.execute(
    `UPDATE outbox SET json = record.json, search_text = record.search_text FROM record
    WHERE record.id = outbox.id AND outbox.status = 'pending'`,
  );
  await executor.execute(
    `UPDATE outbox SET status = 'pending', problem = NULL WHERE status IN ('synced', 'failed')`,
  );
}

export async function deleteItemsReceivedBefore(executor, serverTime) {
  await executor.execute(
    `DELETE FROM outbox WHERE status = 'synced' AND received_at < ?`,
    [serverTime],
  );
}

export async function countUnsentItems(executor) {
  const [row] = await selectRows(
    executor,
    `SELECT count(*) AS unsent_count, count(*) FILTER (WHERE status = 'failed') AS failed_count
    FROM outbox WHERE status IN ('pending', 'failed')`,
  );
  return { unsentCount: row.unsent_count, failedCount: row.failed_count };
}

export async function listPhotoItemIds(executor) {
  const rows = await selectRows(
    executor,
    `SELECT id FROM outbox WHERE entity = 'photo'`,
  );
  return rows.map(row => row.id);
}

// The document that a photo or an event belongs to.
const DOCUMENT_ID = `coalesce(outbox.json ->> 'ownerId', outbox.json ->> 'documentId')`;

/** Resolves to the unsent items and those settled since `settledSince`, oldest first. */
export async function listItems(executor, settledSince) {
  const rows = await selectRows(
    executor,
    `SELECT outbox.id, outbox.entity, outbox.status, outbox.created_at, outbox.settled_at,
      outbox.problem, outbox.dependency_ids,
      json_remove(coalesce(record.json, outbox.json), '$.signatureUrl') AS record,
      property.json ->> 'address' AS address,
      coalesce(document.json ->> 'number', local_document.json ->> 'provisionalNumber') AS document_number
    FROM outbox
    LEFT JOIN record ON record.id = outbox.id
    LEFT JOIN property ON property.id = outbox.property_id
    LEFT JOIN record AS document ON document.id = ${DOCUMENT_ID}
    LEFT JOIN outbox AS local_document ON local_document.id = ${DOCUMENT_ID}
    WHERE outbox.status IN ('pending', 'failed') OR outbox.settled_at >= ?
    ORDER BY outbox.sequence`,
    [settledSince],
  );
  return rows.map(row => ({
    id: row.id,
    entity: row.entity,
    status: row.status,
    createdAt: row.created_at,
    settledAt: row.settled_at,
    problem: JSON.parse(row.problem),
    dependencyIds: JSON.parse(row.dependency_ids),
    record: JSON.parse(row.record),
    address: row.address,
    documentNumber: row.document_number,
  }));
}
