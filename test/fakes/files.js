import { createHash } from 'node:crypto';

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

/** The `files` service in memory. `disk.files` maps a path to `{bytes, modifiedAt}`. */
export function createFakeFileService(disk, { clock, network }) {
  function resolvePath(path) {
    disk.beforeRead();
    if (path.startsWith('/') || path.includes('://')) {
      throw new Error(`${path} is not relative to the app's directory`);
    }
    return path;
  }

  function readContent(path) {
    const file = disk.files.get(resolvePath(path));
    if (!file) {
      throw createFileError('not_found', path);
    }
    return file.bytes;
  }

  /** A write that fails leaves the first half of the bytes, as a real one can. */
  function writeContent(path, bytes) {
    const modifiedAt = clock.now();
    disk.files.set(resolvePath(path), {
      bytes: bytes.slice(0, bytes.length / 2),
      modifiedAt,
    });
    disk.beforeWrite();
    disk.files.set(path, { bytes, modifiedAt });
  }

  function listPaths(directory) {
    return [...disk.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  return {
    readText: async path =>
      new TextDecoder('utf-8', { fatal: true }).decode(readContent(path)),
    writeText: async (path, text) =>
      writeContent(path, new TextEncoder().encode(text)),
    readBytes: async path => readContent(path),
    writeBytes: async (path, bytes) => writeContent(path, bytes),
    exists: async path => disk.files.has(resolvePath(path)),
    hash: async path =>
      createHash('sha256').update(readContent(path)).digest('hex'),
    getUri: async path => `file://${disk.rootDirectory}/${resolvePath(path)}`,
    createUploadPart: async (path, { name, mimeType }) =>
      new File([readContent(path)], name, { type: mimeType }),
    importFile: async (uri, path) =>
      writeContent(path, disk.externalFiles.get(uri)),

    async list(directory) {
      return listPaths(resolvePath(directory)).map(path => {
        const { bytes, modifiedAt } = disk.files.get(path);
        return {
          name: path.slice(directory.length + 1),
          size: bytes.length,
          modifiedAt,
        };
      });
    },

    async move(fromPath, toPath) {
      readContent(fromPath);
      if (disk.files.has(resolvePath(toPath))) {
        throw new Error(`${toPath} exists`);
      }
      disk.files.set(toPath, disk.files.get(fromPath));
      disk.files.delete(fromPath);
    },

    async remove(path) {
      [resolvePath(path), ...listPaths(path)].forEach(filePath =>
        disk.files.delete(filePath),
      );
    },

    async download({ url, path, onProgress, ...init }) {
      const response = await network.fetch(new Request(url, init));
      const chunks = [];
      for await (const chunk of response.body ?? []) {
        chunks.push(chunk);
        onProgress();
      }
      writeContent(path, new Uint8Array(Buffer.concat(chunks)));
      return {
        status: response.status,
        contentType: response.headers.get('Content-Type'),
      };
    },
  };
}
