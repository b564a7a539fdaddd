import { createSerialQueue } from '../../src/sync/concurrency';

function runStatement(connection, sql, params, beforeWrite) {
  const statement = connection.prepare(sql);
  try {
    if (params.length > 0) {
      statement.bind([...params]);
    }
    if (/\b(INSERT|UPDATE|DELETE|CREATE)\b/.test(sql)) {
      beforeWrite();
    }
    const rows = [];
    while (statement.step()) {
      rows.push(statement.get({}));
    }
    return { rows, rowsAffected: connection.changes() };
  } finally {
    statement.finalize();
  }
}

/**
 * The `database` service on sqlite-wasm. `disk.databases` keeps each database across launches.
 * `disk.beforeRead` and `disk.beforeWrite` throw to simulate a fault.
 */
export function createFakeDatabaseService(disk) {
  async function open({ name, encryptionKey }) {
    const sqlite = await globalThis.loadSqlite();
    disk.beforeRead();
    if (!disk.databases.has(name)) {
      disk.databases.set(name, {
        connection: new sqlite.oo1.DB(),
        encryptionKey,
        enqueue: createSerialQueue(),
      });
    }
    const {
      connection,
      encryptionKey: storedKey,
      enqueue,
    } = disk.databases.get(name);
    if (encryptionKey !== storedKey) {
      throw new Error('SQLITE_NOTADB: file is not a database');
    }
    let isClosed = false;

    async function execute(sql, params = []) {
      if (isClosed) {
        throw new Error(`${name} is closed`);
      }
      disk.beforeRead();
      return runStatement(connection, sql, params, disk.beforeWrite);
    }

    async function runTransaction(callback) {
      connection.exec('BEGIN');
      try {
        const result = await callback({ execute });
        disk.beforeRead();
        connection.exec('COMMIT');
        return result;
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    }

    return {
      execute: (sql, params) => enqueue(() => execute(sql, params)),
      transaction: callback => enqueue(() => runTransaction(callback)),
      close: () =>
        enqueue(() => {
          isClosed = true;
        }),
    };
  }

  return { open };
}
