// JSON values in files named `<key>.<version>.json`. A save writes the next version before it
// removes earlier ones, so a kill or a full disk at any step leaves a complete version.

const FILE_NAME = /^(.+)\.(\d+)\.json$/;

// The file library cannot fsync. Android and iOS write a file to storage well within this time.
const FLUSH_DELAY_MS = 60000;

async function listVersions(files, directory) {
  const entries = await files.list(directory);
  return entries
    .filter(entry => FILE_NAME.test(entry.name))
    .map(({ name, modifiedAt }) => {
      const [, key, version] = FILE_NAME.exec(name);
      const path = `${directory}/${name}`;
      return { path, key, version: Number(version), modifiedAt };
    })
    .sort((first, second) => first.version - second.version);
}

async function listKeyVersions(files, directory, key) {
  const versions = await listVersions(files, directory);
  return versions.filter(version => version.key === key);
}

async function removeVersions(files, versions) {
  for (const { path } of versions) {
    await files.remove(path);
  }
}

/**
 * A loss of power can empty every file that is not flushed yet. So besides the latest version, this
 * keeps the newest flushed one, and the oldest unflushed one, which will replace that.
 */
function listObsoleteVersions(versions) {
  const flushedBefore = versions.at(-1).modifiedAt - FLUSH_DELAY_MS;
  const flushedIndex = versions.findLastIndex(
    version => version.modifiedAt < flushedBefore,
  );
  const keptIndexes = [flushedIndex, flushedIndex + 1, versions.length - 1];
  return versions.filter((_version, index) => !keptIndexes.includes(index));
}

/** Returns undefined for a file whose write was interrupted. */
function parseCompleteJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves to a map from each key to its latest complete value. A read error rejects. */
export async function readVersionedFiles(files, directory) {
  const valuesByKey = new Map();
  for (const { path, key } of await listVersions(files, directory)) {
    const value = parseCompleteJson(await files.readText(path));
    if (value !== undefined) {
      valuesByKey.set(key, value);
    }
  }
  return valuesByKey;
}

/** Calls for one key must not overlap. */
export async function writeVersionedFile(files, directory, key, value) {
  const previousVersions = await listKeyVersions(files, directory, key);
  const version = (previousVersions.at(-1)?.version ?? 0) + 1;
  // Escaped to ASCII, so that a truncated file is still valid UTF-8 and can be read.
  const text = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  await files.writeText(`${directory}/${key}.${version}.json`, text);
  const versions = await listKeyVersions(files, directory, key);
  await removeVersions(files, listObsoleteVersions(versions));
}

export async function removeVersionedFile(files, directory, key) {
  await removeVersions(files, await listKeyVersions(files, directory, key));
}
