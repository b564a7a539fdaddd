// Paths are relative to the app's private directory, which moves when iOS updates the app.

export const getPhotoDirectory = directory => `${directory}/photos`;

export const getThumbnailDirectory = directory => `${directory}/thumbnails`;

export const getPhotoPath = (directory, photoId) =>
  `${getPhotoDirectory(directory)}/${photoId}.jpg`;

export const getThumbnailPath = (directory, photoId) =>
  `${getThumbnailDirectory(directory)}/${photoId}.jpg`;
