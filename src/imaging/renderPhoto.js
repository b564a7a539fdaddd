import { AppError } from '../domain/appError';
import { drawStamp } from './photoStamp';

const PHOTO_LONG_EDGE = 2048;
const THUMBNAIL_LONG_EDGE = 400;
const JPEG_QUALITY = 80;

// Values of Skia's ImageFormat, FilterMode and MipmapMode, whose module loads only on a phone.
const IMAGE_FORMAT_JPEG = 3;
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_LINEAR = 2;

function scaleToFit(image, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(image.width(), image.height()));
  return {
    width: Math.max(1, Math.round(image.width() * scale)),
    height: Math.max(1, Math.round(image.height() * scale)),
  };
}

/** Returns a copy of `source` that fits `longEdge`, after `drawOverlay(canvas, size)` has drawn on it. */
function resizeImage(skia, source, longEdge, drawOverlay) {
  const size = scaleToFit(source, longEdge);
  const surface = skia.Surface.Make(size.width, size.height);
  try {
    const canvas = surface.getCanvas();
    // JPEG has no alpha channel: transparent pixels would turn black.
    canvas.clear(skia.Color('white'));
    canvas.drawImageRectOptions(
      source,
      skia.XYWHRect(0, 0, source.width(), source.height()),
      skia.XYWHRect(0, 0, size.width, size.height),
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_LINEAR,
      null,
    );
    drawOverlay?.(canvas, size);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function decodeImage(skia, bytes) {
  const data = skia.Data.fromBytes(bytes);
  // Skia's decoder applies the EXIF orientation.
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (image === null) {
    throw new AppError(
      'unreadable_image',
      `Cannot decode ${bytes.length} bytes as an image`,
    );
  }
  return image;
}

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
