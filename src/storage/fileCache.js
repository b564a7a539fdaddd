import { getPhotoDirectory, getThumbnailDirectory } from './photoFiles';

const MAX_CACHE_BYTES = 300 * 1024 * 1024;

// A photo on a form that is still open is in no draft or outbox item yet.
const MIN_EVICTION_AGE_MS = 24 * 60 * 60 * 1000;

/** Holds files that can be downloaded or created again. */
export const getCacheDirectory = directory => `${directory}/cache`;

async function listFiles(files, directory) {
  const entries = await files.list(directory);
  return entries.map(entry => ({
    ...entry,
    id: entry.name.split('.')[0],
    path: `${directory}/${entry.name}`,
  }));
}

/**
 * Removes the oldest photos, thumbnails and PDFs until the rest fit in `maxBytes`. The files of
 * `workspace.listRetainedPhotoIds()` are neither counted nor removed.
 */
export async function trimFileCache(workspace, maxBytes = MAX_CACHE_BYTES) {
  const { files, clock } = workspace.services;
  const listings = await Promise.all(
    [getPhotoDirectory, getThumbnailDirectory, getCacheDirectory].map(
      getDirectory => listFiles(files, getDirectory(workspace.directory)),
    ),
  );
  const retainedIds = await workspace.listRetainedPhotoIds();
  const newestFirst = listings
    .flat()
    .filter(file => !retainedIds.has(file.id))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);

  let totalBytes = 0;
  for (const file of newestFirst) {
    totalBytes += file.size;
    const ageMs = clock.now() - file.modifiedAt;
    if (totalBytes > maxBytes && ageMs >= MIN_EVICTION_AGE_MS) {
      await files.remove(file.path);
    }
  }
}
