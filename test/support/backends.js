import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import WebSocket from 'ws';
import { followAuthorizeUrl } from '../../dev/signInAsTestLogin';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { buildDevServer, startDevServer } from './devServer';

// A backend is `{serverUrl, network, authorize(url, role), restart(whileStopped), stop()}`, with one
// officer for each role and an empty register.

/** Long enough for the first compilation of the Go server. */
export const BACKEND_START_TIMEOUT_MS = 600000;

async function startFakeBackend() {
  const api = createFakeApi();
  return {
    ...api,
    async restart(whileStopped) {
      api.setOffline(true);
      await whileStopped();
      api.setOffline(false);
    },
    stop: async () => {},
  };
}

export async function startGoBackend() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'aplomb-build-'));
  const binaryPath = path.join(buildDirectory, 'dev-server');
  await buildDevServer(binaryPath);
  const server = await startDevServer(binaryPath, { SEED: 'logins' });
  return {
    serverUrl: server.url,
    databaseUrl: server.databaseUrl,
    network: { fetch, WebSocket },
    authorize: followAuthorizeUrl,
    restart: server.restart,
    async stop() {
      await server.stop();
      await rm(buildDirectory, { recursive: true });
    },
  };
}

export const BACKENDS = [
  ['the in-memory API', startFakeBackend],
  ['the Go server', startGoBackend],
];
