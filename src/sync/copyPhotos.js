import { createId } from '../domain/id';
import { getPhotoPath, getThumbnailPath } from '../storage/photoFiles';

/** Copies local photos under new IDs. A photo whose file is gone is left out. */
export async function copyPhotos({ services: { files }, directory }, photos) {
  const copies = [];
  for (const photo of photos) {
    if (await files.exists(getPhotoPath(directory, photo.id))) {
      const id = createId();
      for (const getPath of [getPhotoPath, getThumbnailPath]) {
        const sourcePath = getPath(directory, photo.id);
        if (await files.exists(sourcePath)) {
          await files.writeBytes(
            getPath(directory, id),
            await files.readBytes(sourcePath),
          );
        }
      }
      copies.push({ ...photo, id });
    }
  }
  return copies;
}
