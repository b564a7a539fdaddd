import { encodeCell, FINEST_LEVEL, locateCell } from '../domain/mapGrid';
import { splitSearchWords } from '../domain/text';
import { selectJson, selectRows } from './select';

function createSearchText({ address, parcelRef = '' }) {
  const parcelWords = splitSearchWords(parcelRef);
  return [
    ...splitSearchWords(address),
    ...parcelWords,
    parcelWords.join(''),
  ].join(' ');
}

function toColumnValues(property, officerId) {
  const isListed = !property.mergedIntoId;
  const isOnMap = isListed && property.lat !== undefined;
  return [
    property.id,
    property.revision,
    property.historyRevision,
    isListed && property.assignedOfficerIds.includes(officerId),
    property.registration,
    property.mergedIntoId,
    isOnMap ? encodeCell(locateCell(property, FINEST_LEVEL)) : null,
    property.lat,
    property.lon,
    isListed ? createSearchText(property) : '',
    property,
  ];
}

/** Stores each property with its permits, unless the stored copy is newer. */
export async function saveProperties(executor, properties, officerId) {
  await executor.execute(
    `INSERT INTO property (id, revision, history_revision, is_assigned, registration,
      merged_into_id, cell, lat, lon, search_text, json)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
      value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9, value -> 10
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET
      revision = excluded.revision, history_revision = excluded.history_revision, is_stale = 0,
      is_assigned = excluded.is_assigned, registration = excluded.registration,
      merged_into_id = excluded.merged_into_id, cell = excluded.cell, lat = excluded.lat,
      lon = excluded.lon, search_text = excluded.search_text, json = excluded.json
    WHERE is_stale
      OR (excluded.revision >= revision AND excluded.history_revision >= history_revision)`,
    [
      JSON.stringify(
        properties.map(property => toColumnValues(property, officerId)),
      ),
    ],
  );
}

export async function getProperty(executor, id) {
  const [property] = await selectJson(
    executor,
    'SELECT json FROM property WHERE id = ?',
    [id],
  );
  return property ?? null;
}

/** Resolves to a map from each of `rowIds` to its property. */
export async function getPropertiesByRowId(executor, rowIds) {
  const rows = await selectRows(
    executor,
    'SELECT row_id, json FROM property WHERE row_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  );
  return new Map(rows.map(row => [row.row_id, JSON.parse(row.json)]));
}

export function listAssignedProperties(executor) {
  return selectJson(executor, 'SELECT json FROM property WHERE is_assigned');
}

export async function filterAssignedIds(executor, propertyIds) {
  const rows = await selectRows(
    executor,
    'SELECT id FROM property WHERE is_assigned AND id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(propertyIds)],
  );
  return new Set(rows.map(row => row.id));
}

export function listReportedSites(executor) {
  return selectJson(
    executor,
    `SELECT json FROM property WHERE registration = 'reported'`,
  );
}

export function listLatestProperties(executor, limit) {
  return selectJson(
    executor,
    'SELECT json FROM property WHERE merged_into_id IS NULL ORDER BY row_id DESC LIMIT ?',
    [limit],
  );
}

/** Resolves to a map from each of `propertyIds`, and each site merged into one, to that ID. */
export async function mapCaseMembers(executor, propertyIds) {
  const mergedSites = await selectRows(
    executor,
    `SELECT id, merged_into_id FROM property
    WHERE merged_into_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(propertyIds)],
  );
  return new Map([
    ...propertyIds.map(id => [id, id]),
    ...mergedSites.map(site => [site.id, site.merged_into_id]),
  ]);
}

/** Resolves to the IDs under which the case histories of `propertyIds` are kept. */
export async function resolveMergedIds(executor, propertyIds) {
  const rows = await selectRows(
    executor,
    `SELECT DISTINCT coalesce(merged_into_id, value) AS case_id
    FROM json_each(?) LEFT JOIN property ON property.id = value`,
    [JSON.stringify(propertyIds)],
  );
  return rows.map(row => row.case_id);
}

export async function markPropertiesStale(executor) {
  await executor.execute('UPDATE property SET is_stale = 1');
}

/** Deletes the properties that a restored server no longer has, except this phone's own sites. */
export async function deleteStaleProperties(executor) {
  await executor.execute(
    'DELETE FROM property WHERE is_stale AND id NOT IN (SELECT id FROM outbox)',
  );
}
