import { createId } from '../domain/id';
import { formatStampLines } from '../imaging/photoStamp';
import { readExif } from '../imaging/readExif';
import { renderPhoto } from '../imaging/renderPhoto';
import { getCacheDirectory } from './fileCache';
import { getPhotoPath, getThumbnailPath } from './photoFiles';

async function readSourceBytes({ services: { files }, directory }, uri) {
  const temporaryPath = `${getCacheDirectory(directory)}/${createId()}.import`;
  try {
    await files.importFile(uri, temporaryPath);
    return await files.readBytes(temporaryPath);
  } finally {
    await files.remove(temporaryPath);
  }
}

async function storePhoto(
  { services: { files, graphics }, directory, clock },
  { sourceBytes, source, metadata, timeZone },
) {
  const id = createId();
  const path = getPhotoPath(directory, id);
  const { imageBytes, thumbnailBytes } = await renderPhoto(
    graphics,
    sourceBytes,
    formatStampLines(metadata, timeZone),
  );
  await files.writeBytes(path, imageBytes);
  await files.writeBytes(getThumbnailPath(directory, id), thumbnailBytes);
  return {
    id,
    sha256: await files.hash(path),
    source,
    addedAt: new Date(clock.now()).toISOString(),
    ...metadata,
  };
}

/**
 * Stores a photo that the camera has just taken, stamped with the current time and a recent
 * position if there is one. Resolves to the local photo once its files are written.
 */
export async function importCameraPhoto(workspace, uri, timeZone) {
  const position = workspace.getRecentPosition();
  const metadata = {
    takenAt: new Date(workspace.clock.now()).toISOString(),
    ...(position && { lat: position.lat, lon: position.lon }),
  };
  const sourceBytes = await readSourceBytes(workspace, uri);
  return storePhoto(workspace, {
    sourceBytes,
    source: 'camera',
    metadata,
    timeZone,
  });
}

/** Like `importCameraPhoto`, but the time and position come from the photo's EXIF data alone. */
export async function importGalleryPhoto(workspace, uri, timeZone) {
  const sourceBytes = await readSourceBytes(workspace, uri);
  const metadata = await readExif(sourceBytes, timeZone);
  return storePhoto(workspace, {
    sourceBytes,
    source: 'gallery',
    metadata,
    timeZone,
  });
}
