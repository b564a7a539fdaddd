import { launchImageLibrary } from 'react-native-image-picker';

export const gallery = {
  /** The system's photo picker needs no permission. Android's removes the position from EXIF. */
  async pickPhotos({ limit }) {
    const { assets, didCancel, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: limit,
        // Converts HEIC, which Skia cannot decode. A size or quality option would discard EXIF.
        assetRepresentationMode: 'compatible',
      });
    if (errorCode) {
      throw new Error(
        `The photo picker failed with ${errorCode}: ${errorMessage ?? ''}`,
      );
    }
    // The picker of older Android versions ignores selectionLimit.
    return didCancel ? [] : assets.slice(0, limit).map(({ uri }) => ({ uri }));
  },
};
