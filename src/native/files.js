import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';
// On Android the cause is in the message; on iOS the code is `domain:number`.
const DISK_FULL = /ENOSPC|No space left|NSCocoaErrorDomain:640\b/;
const NOT_FOUND = /ENOENT|NSCocoaErrorDomain:(4|260)\b/;
const MIN_FREE_BYTES = 16 * 1024 * 1024;

/** iOS moves the documents directory on an update, so callers keep only relative paths. */
export function resolvePath(path) {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Android's manifest excludes everything from backups; iOS needs it for each directory. */
export function createPrivateDirectory(absolutePath) {
  return mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

export async function removeIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

function createFileError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}

function throwFileError(error) {
  const description = `${error.code} ${error.message}`;
  if (DISK_FULL.test(description)) {
    throw createFileError('disk_full', error.message, error);
  }
  if (NOT_FOUND.test(description)) {
    throw createFileError('not_found', error.message, error);
  }
  throw error;
}

/** On a full disk, iOS reports a write as ENOENT, and Android a download as interrupted. */
async function throwWriteError(error) {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTES) {
    throw createFileError('disk_full', error.message, error);
  }
  throwFileError(error);
}

/** Runs `write(absolutePath)` once the parent directory exists. */
async function writeTo(path, write) {
  const absolutePath = resolvePath(path);
  const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await createPrivateDirectory(parentPath).catch(throwWriteError);
  return write(absolutePath).catch(throwWriteError);
}

function readContent(path, encoding) {
  return readFile(resolvePath(path), encoding).catch(throwFileError);
}

/** An upload of a missing file would fail as a network error, and be retried without end. */
async function getUri(path) {
  if (!(await exists(resolvePath(path)))) {
    throw createFileError('not_found', `No file at ${path}`);
  }
  return FILE_SCHEME + encodeURI(resolvePath(path));
}

async function listEntries(directory) {
  if (!(await exists(resolvePath(directory)))) {
    return [];
  }
  const entries = await readDir(resolvePath(directory));
  return entries.map(({ name, size, mtime }) => ({
    name,
    size,
    modifiedAt: mtime?.getTime() ?? 0,
  }));
}

function importFile(uri, path) {
  // The library strips `file://` without decoding the rest, and reads `content://` as it is.
  const source = uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri) : uri;
  return writeTo(path, async absolutePath => {
    await removeIfPresent(absolutePath);
    await copyFile(source, absolutePath);
  });
}

/** react-native-fs downloads only with GET, and discards the body of an error reply. */
function downloadFile({
  url,
  method = 'GET',
  headers,
  body,
  path,
  signal,
  onProgress,
}) {
  return writeTo(path, async absolutePath => {
    if (signal?.aborted) {
      throw new Error(`The download of ${path} was aborted`);
    }
    const task = ReactNativeBlobUtil.config({ path: absolutePath }).fetch(
      method,
      url,
      headers,
      body,
    );
    let receivedByteCount = 0;
    task.progress(byteCount => {
      receivedByteCount = byteCount;
      onProgress();
    });
    const cancelTask = () => task.cancel();
    signal?.addEventListener('abort', cancelTask);
    try {
      const { status, headers: replyHeaders } = (await task).info();
      // The library reports success after a failed write: always on iOS, and on Android for the last chunk.
      const { size } = await stat(absolutePath);
      if (size < receivedByteCount) {
        throw new Error(`${path} has ${size} of ${receivedByteCount} bytes`);
      }
      return {
        status,
        contentType: new Headers(replyHeaders).get('Content-Type'),
      };
    } finally {
      signal?.removeEventListener('abort', cancelTask);
    }
  });
}

export const files = {
  readText: path => readContent(path, 'utf8'),
  readBytes: async path => toByteArray(await readContent(path, 'base64')),
  writeText: (path, text) =>
    writeTo(path, absolutePath => writeFile(absolutePath, text, 'utf8')),
  writeBytes: (path, bytes) =>
    writeTo(path, absolutePath =>
      writeFile(absolutePath, fromByteArray(bytes), 'base64'),
    ),
  exists: path => exists(resolvePath(path)),
  list: listEntries,
  move: (from, to) =>
    writeTo(to, absolutePath => moveFile(resolvePath(from), absolutePath)),
  remove: path => removeIfPresent(resolvePath(path)),
  hash: path => hash(resolvePath(path), 'sha256').catch(throwFileError),
  getUri,
  importFile,
  createUploadPart: async (path, { name, mimeType }) => ({
    uri: await getUri(path),
    name,
    type: mimeType,
  }),
  download: downloadFile,
};
