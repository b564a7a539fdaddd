import { open } from '@op-engineering/op-sqlite';
import { createSerialQueue } from '../sync/concurrency';
import { createPrivateDirectory, resolvePath } from './files';

// FULL syncs the log at each commit, so that an issued document survives a loss of power.
const PRAGMAS = ['PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL'];

async function openDatabase({ name, encryptionKey }) {
  const location = resolvePath('databases');
  await createPrivateDirectory(location);
  const connection = open({ name, location, encryptionKey });
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(pragma);
    }
  } catch (error) {
    connection.close();
    throw error;
  }

  // op-sqlite would run a lone statement inside whichever transaction is open.
  const enqueue = createSerialQueue();
  return {
    execute: (sql, params) => enqueue(() => connection.execute(sql, params)),
    transaction: callback =>
      enqueue(async () => {
        let result;
        await connection.transaction(async ({ execute }) => {
          result = await callback({ execute });
        });
        return result;
      }),
    close: () => enqueue(() => connection.close()),
  };
}

export const database = { open: openDatabase };
