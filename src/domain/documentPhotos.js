import { isInEffect } from './followUp';

function getPhotoStatus({ document, photo, isLost }) {
  if (photo?.syncStatus === 'synced') {
    return 'synced';
  }
  if (isLost) {
    return 'lost';
  }
  return photo?.syncStatus ?? (document.photosComplete ? 'synced' : 'missing');
}

/**
 * Returns the photos that `document` lists, with what `history` knows of each. `syncStatus` may also be
 * `missing` (still on another phone) or `lost` (declared so).
 */
export function listDocumentPhotos(document, { photos, events }) {
  return (document.photos ?? []).map(reference => {
    const photo = photos.find(candidate => candidate.id === reference.id);
    const isLost = events.some(
      event =>
        event.type === 'photoLost' &&
        event.photoId === reference.id &&
        isInEffect(event),
    );
    return {
      ...photo,
      ...reference,
      syncStatus: getPhotoStatus({ document, photo, isLost }),
    };
  });
}

export function listSignedPaperPhotos(document, { photos }) {
  return photos.filter(
    photo => photo.ownerId === document.id && photo.signedPaper,
  );
}

/** Whether a photo of `listDocumentPhotos` keeps its document incomplete. */
export const isPhotoOutstanding = photo =>
  !['synced', 'lost'].includes(photo.syncStatus);
