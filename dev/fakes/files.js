import { bytesToHex } from '@noble/hashes/utils';
import { getState } from '../preview/public/deviceState.mjs';
import { clock } from './clock';
import { network } from './network';

// Each file is an entry of one Cache Storage cache, keyed by its path.
const openCache = () => caches.open('files');
const getKey = path =>
  `${location.origin}/${path.split('/').filter(Boolean).map(encodeURIComponent).join('/')}`;

// Object URLs by key, so that an image keeps its URI until its file changes.
const objectUrls = new Map();

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

async function readBlob(path) {
  const response = await (await openCache()).match(getKey(path));
  if (!response) {
    throw createFileError('not_found', path);
  }
  return response.blob();
}

async function writeContent(path, content) {
  if (getState().isDiskFull) {
    throw createFileError('disk_full', path);
  }
  await (
    await openCache()
  ).put(
    getKey(path),
    new Response(content, { headers: { 'X-Modified-At': clock.now() } }),
  );
  objectUrls.delete(getKey(path));
}

/** Returns the path, relative to `directory`, of every file below it. */
async function listDescendants(directory) {
  const prefix = `${getKey(directory)}/`;
  const requests = await (await openCache()).keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
}

async function isFile(path) {
  return Boolean(await (await openCache()).match(getKey(path)));
}

async function remove(path) {
  const cache = await openCache();
  const descendants = await listDescendants(path);
  for (const name of ['', ...descendants]) {
    const key = getKey(`${path}/${name}`);
    await cache.delete(key);
    objectUrls.delete(key);
  }
}

export const files = {
  readText: async path => (await readBlob(path)).text(),
  readBytes: async path =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  writeText: writeContent,
  writeBytes: writeContent,
  remove,
  exists: async path =>
    (await isFile(path)) || (await listDescendants(path)).length > 0,

  async list(directory) {
    const cache = await openCache();
    const descendants = await listDescendants(directory);
    const names = new Set(descendants.map(path => path.split('/')[0]));
    return Promise.all(
      [...names].map(async name => {
        const response = await cache.match(getKey(`${directory}/${name}`));
        return {
          name,
          size: response ? (await response.blob()).size : 0,
          modifiedAt: Number(response?.headers.get('X-Modified-At') ?? 0),
        };
      }),
    );
  },

  async move(from, to) {
    if (await isFile(to)) {
      throw createFileError('already_exists', to);
    }
    await writeContent(to, await readBlob(from));
    await remove(from);
  },

  async hash(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await files.readBytes(path),
    );
    return bytesToHex(new Uint8Array(digest));
  },

  async getUri(path) {
    const key = getKey(path);
    if (!objectUrls.has(key)) {
      objectUrls.set(key, URL.createObjectURL(await readBlob(path)));
    }
    return objectUrls.get(key);
  },

  importFile: async (uri, path) =>
    writeContent(path, await (await fetch(uri)).blob()),

  createUploadPart: async (path, { name, mimeType }) =>
    new File([await readBlob(path)], name, { type: mimeType }),

  async download({ url, path, onProgress, ...init }) {
    const response = await network.fetch(url, init);
    const progressReporter = new TransformStream({
      transform(chunk, controller) {
        onProgress();
        controller.enqueue(chunk);
      },
    });
    const body = response.body?.pipeThrough(progressReporter);
    await writeContent(path, await new Response(body, response).blob());
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type'),
    };
  },
};
