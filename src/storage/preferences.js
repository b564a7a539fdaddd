import { readVersionedFiles, writeVersionedFile } from './versionedFiles';

const DIRECTORY = 'device';
const KEY = 'preferences';

export const DEFAULT_PREFERENCES = { theme: 'system' };

export async function readPreferences(files) {
  const valuesByKey = await readVersionedFiles(files, DIRECTORY);
  return { ...DEFAULT_PREFERENCES, ...valuesByKey.get(KEY) };
}

export function writePreferences(files, preferences) {
  return writeVersionedFile(files, DIRECTORY, KEY, preferences);
}
