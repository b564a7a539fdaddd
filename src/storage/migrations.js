import { FINEST_LEVEL } from '../domain/mapGrid';

// Each migration is a list of statements. Append a migration; never edit a released one.
// Large JSON columns come last, so that reading the others skips their overflow pages.

const DOWNLOADED_TABLES = [
  `CREATE TABLE sync_state (key TEXT PRIMARY KEY, json TEXT NOT NULL)`,

  // is_stale marks a row from before a server restore, until the new download confirms it.
  `CREATE TABLE settings (
    revision INTEGER PRIMARY KEY,
    is_stale INTEGER NOT NULL DEFAULT 0,
    json TEXT NOT NULL
  )`,

  // cell is the finest cell of domain/mapGrid.js. It is NULL on a property that the map omits.
  `CREATE TABLE property (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    revision INTEGER NOT NULL,
    history_revision INTEGER NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 0,
    is_assigned INTEGER NOT NULL,
    registration TEXT NOT NULL,
    merged_into_id TEXT,
    cell INTEGER,
    lat REAL,
    lon REAL,
    search_text TEXT NOT NULL,
    json TEXT NOT NULL
  )`,
  `CREATE INDEX property_assigned ON property (id) WHERE is_assigned`,
  `CREATE INDEX property_reported ON property (id) WHERE registration = 'reported'`,
  `CREATE INDEX property_merged ON property (merged_into_id) WHERE merged_into_id IS NOT NULL`,
  `CREATE INDEX property_stale ON property (id) WHERE is_stale`,
  `CREATE INDEX property_cell ON property (cell, lat, lon) WHERE cell IS NOT NULL`,

  // Documents, case events, photos and signature requests.
  `CREATE TABLE record (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    type TEXT,
    property_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    is_open INTEGER NOT NULL,
    search_text TEXT,
    json TEXT NOT NULL
  )`,
  `CREATE INDEX record_property ON record (property_id, type)`,
  `CREATE INDEX record_open ON record (property_id) WHERE is_open`,
  `CREATE INDEX record_search ON record (search_text, id) WHERE search_text IS NOT NULL`,
  `CREATE INDEX record_request ON record (id) WHERE entity = 'signatureRequest'`,

  // history_revision is NULL until the history has been downloaded.
  `CREATE TABLE case_history (
    property_id TEXT PRIMARY KEY,
    history_revision INTEGER,
    opened_at INTEGER,
    permit_changes TEXT NOT NULL DEFAULT '[]'
  )`,
];

const INDEX_SEARCH_TEXT = `
  INSERT INTO property_search (rowid, search_text) VALUES (new.row_id, new.search_text);`;
const UNINDEX_SEARCH_TEXT = `
  INSERT INTO property_search (property_search, rowid, search_text)
  VALUES ('delete', old.row_id, old.search_text);`;

const SEARCH_INDEX = [
  // A prefix with no index of its own reads every match, which grows with the register.
  `CREATE VIRTUAL TABLE property_search USING fts5 (
    search_text, content = property, content_rowid = row_id,
    tokenize = ascii, prefix = '1 2 3 4 5 6 7 8 9', detail = none, columnsize = 0
  )`,
  `CREATE TRIGGER property_search_insert AFTER INSERT ON property BEGIN ${INDEX_SEARCH_TEXT} END`,
  `CREATE TRIGGER property_search_delete AFTER DELETE ON property BEGIN ${UNINDEX_SEARCH_TEXT} END`,
  `CREATE TRIGGER property_search_update AFTER UPDATE ON property
    WHEN old.search_text != new.search_text
    BEGIN ${UNINDEX_SEARCH_TEXT} ${INDEX_SEARCH_TEXT} END`,
];

/** The grid levels at which `map_cell` holds totals. Changing them needs a migration. */
export const STORED_LEVELS = [2, 5, 8, 11, 14, 17];

const LEVEL_ROWS = STORED_LEVELS.map(
  level => `(${level}, ${2 * (FINEST_LEVEL - level)})`,
).join(', ');

function createCellUpdate(row, sign) {
  return `
    INSERT INTO map_cell (level, cell, property_count, lat_sum, lon_sum, row_id_sum)
    SELECT column1, ${row}.cell >> column2, ${sign}1, ${sign}${row}.lat, ${sign}${row}.lon, ${sign}${row}.row_id
    FROM (VALUES ${LEVEL_ROWS}) WHERE ${row}.cell IS NOT NULL
    ON CONFLICT DO UPDATE SET
      property_count = property_count + excluded.property_count,
      lat_sum = lat_sum + excluded.lat_sum,
      lon_sum = lon_sum + excluded.lon_sum,
      row_id_sum = row_id_sum + excluded.row_id_sum;`;
}

const ADD_TO_CELLS = createCellUpdate('new', '+');
const REMOVE_FROM_CELLS = createCellUpdate('old', '-');

const MAP_INDEX = [
  // In a cell with one property, row_id_sum is that property's row_id.
  `CREATE TABLE map_cell (
    level INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    property_count INTEGER NOT NULL,
    lat_sum REAL NOT NULL,
    lon_sum REAL NOT NULL,
    row_id_sum INTEGER NOT NULL,
    PRIMARY KEY (level, cell)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER map_cell_insert AFTER INSERT ON property BEGIN ${ADD_TO_CELLS} END`,
  `CREATE TRIGGER map_cell_delete AFTER DELETE ON property BEGIN ${REMOVE_FROM_CELLS} END`,
  `CREATE TRIGGER map_cell_update AFTER UPDATE ON property WHEN old.cell IS NOT new.cell
    BEGIN ${REMOVE_FROM_CELLS} ${ADD_TO_CELLS} END`,
];

const DEVICE_TABLES = [
  // One row is both a record written on this phone (json) and its request (path, body).
  // received_at is by the server's clock; the other times are by the phone's corrected clock.
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    type TEXT,
    property_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'failed', 'synced', 'abandoned')),
    created_at INTEGER NOT NULL,
    settled_at INTEGER,
    received_at INTEGER,
    problem TEXT,
    dependency_ids TEXT NOT NULL,
    search_text TEXT,
    path TEXT NOT NULL,
    json TEXT NOT NULL,
    body TEXT NOT NULL,
    draft TEXT
  )`,
  `CREATE INDEX outbox_status ON outbox (status, received_at)`,
  `CREATE INDEX outbox_property ON outbox (property_id)`,
  `CREATE TRIGGER outbox_keep_unsent BEFORE DELETE ON outbox WHEN old.status != 'synced'
    BEGIN SELECT RAISE(ABORT, 'only a synced outbox item can be deleted'); END`,
  `CREATE TRIGGER outbox_keep_body BEFORE UPDATE OF id, path, body ON outbox
    BEGIN SELECT RAISE(ABORT, 'the request of an outbox item is immutable'); END`,

  // Every record, each once: the server's copy if it has been downloaded, otherwise the phone's.
  `CREATE VIEW known_record AS
    SELECT id, entity, type, property_id, search_text, 'synced' AS status, NULL AS problem, json
    FROM record
    UNION ALL
    SELECT id, entity, type, property_id, search_text, status, problem, json
    FROM outbox
    WHERE entity != 'property' AND NOT EXISTS (SELECT 1 FROM record WHERE record.id = outbox.id)`,
];

export const MIGRATIONS = [
  [...DOWNLOADED_TABLES, ...SEARCH_INDEX, ...MAP_INDEX, ...DEVICE_TABLES],
];
