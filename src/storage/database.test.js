import { generateProperties } from '../../test/fixtures/register';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import { migrateDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { insertItem } from './outbox';
import { listLatestProperties } from './properties';

const ADD_TABLE = 'CREATE TABLE addition (id TEXT)';

let database;

beforeEach(async () => {
  database = await openTestDatabase([...generateProperties(1)]);
});

test('a new migration runs once and keeps the data', async () => {
  await migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE]]);
  await migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE]]);

  expect((await database.execute('SELECT * FROM addition')).rows).toEqual([]);
  expect(await listLatestProperties(database, 10)).toHaveLength(1);
});

test('a migration that fails halfway changes nothing, so it can run again', async () => {
  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE, 'NOT SQL']]),
  ).rejects.toThrow();

  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE]]),
  ).resolves.toBeUndefined();
});

test('a database from a newer app version is refused', async () => {
  await expect(
    migrateDatabase(database, MIGRATIONS.slice(0, -1)),
  ).rejects.toMatchObject({ code: 'app_outdated' });
});

test.each([
  'DELETE FROM outbox',
  `UPDATE outbox SET body = '{"altered":true}'`,
])('an unsent item refuses %s', async sql => {
  const item = {
    entity: 'document',
    path: '/summonses',
    body: '{}',
    record: { id: 'a' },
    dependencyIds: [],
    createdAt: 0,
  };
  await insertItem(database, item);

  await expect(database.execute(sql)).rejects.toThrow(/outbox item/);
});
