import { bytesToHex, randomBytes } from '@noble/hashes/utils';
import { AppError } from '../domain/appError';
import { MIGRATIONS } from './migrations';

/** Applies each missing migration in its own transaction. It never resets the database. */
export async function migrateDatabase(database, migrations) {
  const { rows } = await database.execute('PRAGMA user_version');
  const currentVersion = rows[0].user_version;
  if (currentVersion > migrations.length) {
    throw new AppError(
      'app_outdated',
      `Database version ${currentVersion} is newer than this app's, ${migrations.length}`,
    );
  }
  for (let version = currentVersion; version < migrations.length; version++) {
    await database.transaction(async transaction => {
      for (const statement of migrations[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

async function getEncryptionKey(keychain, officerId) {
  const keyName = `databaseKey.${officerId}`;
  const storedKey = await keychain.get(keyName);
  if (storedKey) {
    return storedKey;
  }
  const newKey = bytesToHex(randomBytes(32));
  await keychain.set(keyName, newKey);
  return newKey;
}

export async function openOfficerDatabase(services, officerId) {
  const database = await services.database.open({
    name: `officer-${officerId}.sqlite`,
    encryptionKey: await getEncryptionKey(services.keychain, officerId),
  });
  try {
    await migrateDatabase(database, MIGRATIONS);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
