import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

// Phones hold these names and files, so none of them is taken from the app's current code.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format1');
const OFFICER_ID = '00000000-0000-4000-8000-000000000002';
const DATABASE_OPTIONS = {
  name: `officer-${OFFICER_ID}.sqlite`,
  encryptionKey: 'key',
};

async function copyFiles(files) {
  const rootDirectory = path.join(FIXTURE_DIRECTORY, 'files');
  const entries = await readdir(rootDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    const filePath = path.join(entry.parentPath, entry.name);
    await files.writeBytes(
      path.relative(rootDirectory, filePath),
      await readFile(filePath),
    );
  }
}

/**
 * Gives a fake `phone` the storage of the first release: a sworn officer who has worked offline.
 * Resolves to `{id, path, body, photoBytes?}` for each unsent request, in order.
 */
export async function loadFormat1(phone) {
  const { database, files, keychain } = phone.startProcess();
  const session = { token: 'expired', officerId: OFFICER_ID };
  await keychain.set('session', JSON.stringify(session));
  await keychain.set(
    `databaseKey.${OFFICER_ID}`,
    DATABASE_OPTIONS.encryptionKey,
  );
  await copyFiles(files);

  const { execute } = await database.open(DATABASE_OPTIONS);
  const { connection } = phone.databases.get(DATABASE_OPTIONS.name);
  connection.exec(
    await readFile(path.join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'),
  );
  const { rows } = await execute(
    `SELECT id, path, body FROM outbox WHERE status = 'pending' ORDER BY sequence`,
  );
  return rows.map(row => ({
    ...row,
    photoBytes: phone.files.get(`officers/${OFFICER_ID}/photos/${row.id}.jpg`)
      ?.bytes,
  }));
}
