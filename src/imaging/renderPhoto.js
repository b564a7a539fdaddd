import { drawStamp } from './photoStamp';
import { decodeImage, IMAGE_FORMAT_JPEG, resizeImage } from './skiaImage';

const PHOTO_LONG_EDGE = 2048;
const THUMBNAIL_LONG_EDGE = 400;
const JPEG_QUALITY = 80;

/**
 * Renders the stored form of a photo and its thumbnail: upright JPEGs without metadata, never enlarged.
 * Rejects with the code `unreadable_image` if `sourceBytes` is not an image.
 *
 * @param {object} graphics `services.graphics`.
 * @param {Uint8Array} sourceBytes
 * @param {string[]} stampLines Empty for no stamp.
 * @returns {Promise<{imageBytes: Uint8Array, thumbnailBytes: Uint8Array}>}
 */
export async function renderPhoto(graphics, sourceBytes, stampLines) {
  const { skia } = graphics;
  const typeface = await graphics.loadTypeface('sansBold');
  const source = decodeImage(skia, sourceBytes);
  let image;
  let thumbnail;
  try {
    image = resizeImage(skia, source, PHOTO_LONG_EDGE, (canvas, size) => {
      if (stampLines.length > 0) {
        drawStamp(canvas, { skia, typeface, lines: stampLines, size });
      }
    });
    thumbnail = resizeImage(skia, image, THUMBNAIL_LONG_EDGE);
    return {
      imageBytes: image.encodeToBytes(IMAGE_FORMAT_JPEG, JPEG_QUALITY),
      thumbnailBytes: thumbnail.encodeToBytes(IMAGE_FORMAT_JPEG, JPEG_QUALITY),
    };
  } finally {
    // Pixel buffers are native memory that the garbage collector does not count.
    source.dispose();
    image?.dispose();
    thumbnail?.dispose();
  }
}
