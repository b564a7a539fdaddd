// JSON values in files named `<key>.<version>.json`. A save writes the next version before it
// removes the previous one, so a kill or a full disk at any step leaves a complete version.

const FILE_NAME = /^(.+)\.(\d+)\.json$/;

async function listVersions(files, directory) {
  const entries = await files.list(directory);
  return entries
    .map(entry => FILE_NAME.exec(entry.name))
    .filter(Boolean)
    .map(([name, key, version]) => ({
      path: `${directory}/${name}`,
      key,
      version: Number(version),
    }))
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
  await removeVersions(files, previousVersions);
}

export async function removeVersionedFile(files, directory, key) {
  await removeVersions(files, await listKeyVersions(files, directory, key));
}
