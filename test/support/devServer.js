import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const LISTENING_PATTERN = /Dev server listening on (\S+)\n/;

/** Compiles `server/dev` to `binaryPath`. */
export async function buildDevServer(binaryPath) {
  await runCommand('go', ['build', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, CGO_ENABLED: '0' },
  });
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///postgres');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Resolves to `{url, kill}` once the server listens. Its output goes to `onOutput`. */
function spawnServer(binaryPath, env, onOutput) {
  const child = spawn(binaryPath, { env });
  const closePromise = once(child, 'close');
  let output = '';

  async function kill() {
    child.kill('SIGKILL');
    await closePromise;
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', onOutput);
      stream.on('data', chunk => {
        output += chunk;
        const match = LISTENING_PATTERN.exec(output);
        if (match) {
          resolve({ url: match[1], kill });
        }
      });
    }
    closePromise.then(
      () =>
        reject(
          new Error(`The dev server exited before it listened:\n${output}`),
        ),
      reject,
    );
  });
}

/**
 * Starts the dev server on a free port, with a new database on the `DATABASE_URL`
 * server. `stop` ends it and removes its data.
 * @param {string} binaryPath From `buildDevServer`.
 * @param {Record<string, string>} [environment] Such as `{SEED: 'logins'}`.
 */
export async function startDevServer(binaryPath, environment = {}) {
  const databaseName = `aplomb_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'aplomb-server-'));
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    DATA_DIRECTORY: dataDirectory,
    ...environment,
  };
  const outputChunks = [];
  const spawnOnPort = port =>
    spawnServer(binaryPath, { ...env, PORT: port }, chunk =>
      outputChunks.push(chunk),
    );

  async function removeData() {
    await rm(dataDirectory, { recursive: true });
    await runCommand('dropdb', [
      '--if-exists',
      '--force',
      `--maintenance-db=${getDatabaseUrl('postgres')}`,
      databaseName,
    ]);
  }

  let server = await spawnOnPort('0').catch(async error => {
    // Without PostgreSQL this fails too, and `error` says so more clearly.
    await removeData().catch(() => {});
    throw error;
  });
  const { url } = server;

  return {
    url,
    databaseUrl,
    getOutput: () => Buffer.concat(outputChunks).toString(),

    /** Kills the server, awaits `whileStopped`, and starts it on the same port and data. */
    async restart(whileStopped = async () => {}) {
      await server.kill();
      await whileStopped();
      server = await spawnOnPort(new URL(url).port);
    },

    async stop() {
      await server.kill();
      await removeData();
    },
  };
}
