import { sqliteProxy } from '../../test/fakes/nativeModules';
import { database } from './database';

const OPTIONS = { name: 'officer.sqlite', encryptionKey: 'secret' };

/** Returns a native connection that records its statements, and fails those in `failingStatements`. */
function attachConnection(failingStatements = []) {
  const connection = {
    statements: [],
    close: jest.fn(),
    flushPendingReactiveQueries: async () => {},
    execute: async sql => connection.executeSync(sql),
    executeSync(sql) {
      if (failingStatements.includes(sql)) {
        throw new Error(`${sql} failed`);
      }
      connection.statements.push(sql);
      return { rows: [{ value: 1 }], rowsAffected: 0 };
    },
  };
  sqliteProxy.open.mockReturnValue(connection);
  return connection;
}

test('opens an encrypted file in the private directory', async () => {
  attachConnection();
  await database.open(OPTIONS);
  expect(sqliteProxy.open).toHaveBeenLastCalledWith({
    ...OPTIONS,
    location: '/data/Documents/databases',
  });
});

test('a file that the key does not open is closed again', async () => {
  const connection = attachConnection(['PRAGMA journal_mode = WAL']);
  await expect(database.open(OPTIONS)).rejects.toThrow('failed');
  expect(connection.close).toHaveBeenCalledTimes(1);
});

test('a transaction resolves to the result of its callback', async () => {
  attachConnection();
  const opened = await database.open(OPTIONS);
  const actual = await opened.transaction(transaction =>
    transaction.execute('SELECT'),
  );
  expect(actual.rows).toEqual([{ value: 1 }]);
});

test('a lone statement waits for an open transaction to roll back', async () => {
  const connection = attachConnection(['SECOND']);
  const opened = await database.open(OPTIONS);
  connection.statements.length = 0;

  await Promise.allSettled([
    opened.transaction(async transaction => {
      await transaction.execute('FIRST');
      await transaction.execute('SECOND');
    }),
    opened.execute('LONE'),
  ]);

  expect(connection.statements).toEqual([
    'BEGIN TRANSACTION;',
    'FIRST',
    'ROLLBACK;',
    'LONE',
  ]);
});
