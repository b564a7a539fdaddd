import { chown, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { findFreePorts, runCommand, Service } from './processes';

/** PostgreSQL refuses to run as root. */
async function getProcessOwner() {
  if (process.getuid() !== 0) {
    return { uid: process.getuid(), gid: process.getgid() };
  }
  return {
    uid: Number(await runCommand('id', ['-u', 'postgres'])),
    gid: Number(await runCommand('id', ['-g', 'postgres'])),
  };
}

/** Creates a cluster with default durability. The server's role owns its database and is no superuser. */
export async function createPostgres(directory) {
  const binaryDirectory = await runCommand('pg_config', ['--bindir']);
  const dataDirectory = path.join(directory, 'postgres');
  const spawnOptions = { ...(await getProcessOwner()), cwd: dataDirectory };
  await mkdir(dataDirectory);
  await chown(dataDirectory, spawnOptions.uid, spawnOptions.gid);
  await runCommand(
    path.join(binaryDirectory, 'initdb'),
    [
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
      dataDirectory,
    ],
    spawnOptions,
  );

  const [port] = await findFreePorts(1);
  const administratorUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const databaseUrl = `postgres://aplomb@127.0.0.1:${port}/aplomb`;
  const runSql = (url, sql) =>
    runCommand('psql', [
      '--no-psqlrc',
      '--no-align',
      '--tuples-only',
      '--command',
      sql,
      url,
    ]);
  return {
    service: new Service({
      command: path.join(binaryDirectory, 'postgres'),
      args: [
        '-D',
        dataDirectory,
        '-h',
        '127.0.0.1',
        '-p',
        String(port),
        '-k',
        '',
      ],
      spawnOptions,
      logPath: path.join(directory, 'postgres.log'),
      // An immediate shutdown: every backend aborts, and the next start replays the write-ahead log.
      killSignal: 'SIGQUIT',
      requireReady: () => runSql(administratorUrl, 'SELECT 1'),
    }),
    environment: { DATABASE_URL: databaseUrl },
    runAsAdministrator: sql => runSql(administratorUrl, sql),
    countRows: async source =>
      Number(await runSql(databaseUrl, `SELECT count(*) FROM ${source}`)),
  };
}
