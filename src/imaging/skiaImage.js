import { AppError } from '../domain/appError';

// Values of Skia's ImageFormat, FilterMode and MipmapMode, whose module loads only on a phone.
export const IMAGE_FORMAT_JPEG = 3;
export const IMAGE_FORMAT_PNG = 4;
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
export function resizeImage(skia, source, longEdge, drawOverlay) {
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

/** Throws the code `unreadable_image` if `bytes` is not an image. */
export function decodeImage(skia, bytes) {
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
