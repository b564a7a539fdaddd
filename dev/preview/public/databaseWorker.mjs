// Runs SQLite on the origin private file system, which only a worker can use synchronously.
import initializeSqlite from '/vendor/sqlite/sqlite3.mjs';

const databases = new Map();

async function createPool() {
  // The pool's files are exclusive: wait until the previous page's worker has ended.
  await new Promise(resolve =>
    navigator.locks.request('sqlite', () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  // The other OPFS driver, unused here, warns that the page is not cross-origin isolated.
  globalThis.sqlite3ApiConfig = { warn: () => {} };
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: 24 });
}

const poolPromise = createPool();

const commands = {
  open(pool, { name }) {
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },
  execute(pool, { name, sql, params }) {
    const database = databases.get(name);
    const rows = database.exec({
      sql,
      bind: params?.length ? params : undefined,
      rowMode: 'object',
      returnValue: 'resultRows',
    });
    return { rows, rowsAffected: database.changes() };
  },
  close(pool, { name }) {
    databases.get(name).close();
  },
};

self.onmessage = async ({ data, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({
      result: commands[data.command](await poolPromise, data),
    });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
