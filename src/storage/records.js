import { SUMMONS_TYPES } from '../domain/documentTypes';
import { isAwaitingCorrection, isFollowUpOpen } from '../domain/followUp';
import { splitSearchWords } from '../domain/text';
import { selectRows } from './select';

// A signature request has no revision, but its status only moves forward.
const REQUEST_REVISIONS = { pending: 0, returned: 1, signed: 2 };

// The records from which a property's status is derived. None of them holds a signature image.
const STATUS_TYPES = [
  ...SUMMONS_TYPES,
  'lifting',
  'complied',
  'referred',
  'extended',
  'withdrawn',
  'visit',
];

const MIN_NUMBER_QUERY_LENGTH = 4;

function compactText(text) {
  return splitSearchWords(text).join('');
}

/** Returns the text by which a document is found, and null for other records. */
export function createRecordSearchText({ number = '', provisionalNumber }) {
  return provisionalNumber
    ? `${compactText(number)} ${compactText(provisionalNumber)}`
    : null;
}

/** Stores the server's copies of records of one entity, unless the stored copy is newer. */
export async function saveRecords(executor, entity, records) {
  if (records.length === 0) {
    return;
  }
  const columnValues = records.map(record => [
    record.id,
    record.type,
    record.propertyId,
    record.revision ?? REQUEST_REVISIONS[record.status] ?? 0,
    isFollowUpOpen(record) || isAwaitingCorrection(record),
    createRecordSearchText(record),
    record,
  ]);
  await executor.execute(
    `INSERT INTO record (entity, id, type, property_id, revision, is_open, search_text, json)
    SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, is_open = excluded.is_open,
      search_text = excluded.search_text, json = excluded.json
    WHERE excluded.revision >= revision`,
    [entity, JSON.stringify(columnValues)],
  );
}

/** Resolves to the known records that match `condition`, in one array per entity. */
async function selectRecords(executor, condition, params) {
  const rows = await selectRows(
    executor,
    `SELECT entity, status, problem, json FROM known_record WHERE ${condition}`,
    params,
  );
  const recordsByEntity = {
    document: [],
    caseEvent: [],
    photo: [],
    signatureRequest: [],
  };
  for (const row of rows) {
    const record = JSON.parse(row.json);
    record.syncStatus = row.status;
    if (row.problem) {
      record.syncProblem = JSON.parse(row.problem);
    }
    recordsByEntity[row.entity].push(record);
  }
  return recordsByEntity;
}

export async function getRecord(executor, entity, id) {
  const recordsByEntity = await selectRecords(executor, 'id = ?', [id]);
  return recordsByEntity[entity][0] ?? null;
}

export function listPropertyRecords(executor, propertyIds) {
  return selectRecords(
    executor,
    'property_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(propertyIds)],
  );
}

export function listStatusRecords(executor, propertyIds) {
  return selectRecords(
    executor,
    `property_id IN (SELECT value FROM json_each(?)) AND +type IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(propertyIds), JSON.stringify(STATUS_TYPES)],
  );
}

/** Resolves to every signature request, with the unsent records that sign or return one. */
export function listSignatureRecords(executor) {
  return selectRecords(
    executor,
    `id IN (
      SELECT id FROM record WHERE entity = 'signatureRequest'
      UNION ALL
      SELECT id FROM outbox WHERE entity = 'signatureRequest' OR type IN ('report', 'signatureReturned')
    )`,
  );
}

/** Resolves to the IDs of the properties that may have an open summons. */
export async function listFollowUpPropertyIds(executor) {
  const rows = await selectRows(
    executor,
    `SELECT property_id FROM record WHERE is_open
    UNION
    SELECT property_id FROM outbox WHERE status = 'pending' AND entity = 'document'`,
  );
  return rows.map(row => row.property_id);
}

/** Resolves to the IDs of the compliance reports that await a correction on the server. */
export async function listOpenComplianceIds(executor) {
  const rows = await selectRows(
    executor,
    `SELECT id FROM record INDEXED BY record_open WHERE is_open AND type = 'compliance'`,
  );
  return rows.map(row => row.id);
}

/** Finds documents by any part of their final or provisional number. */
export async function searchDocuments(executor, text, limit) {
  const number = compactText(text);
  if (number.length < MIN_NUMBER_QUERY_LENGTH) {
    return [];
  }
  const recordsByEntity = await selectRecords(
    executor,
    `id IN (
      SELECT id FROM known_record WHERE search_text IS NOT NULL AND instr(search_text, ?) LIMIT ?
    )`,
    [number, limit],
  );
  return recordsByEntity.document;
}

export async function deleteDownloadedRecords(executor) {
  await executor.execute('DELETE FROM record');
}
