import { decodeImage, IMAGE_FORMAT_PNG, resizeImage } from './skiaImage';

// At this size even an incompressible image fits the API's `PngDataUrl`.
const LOGO_LONG_EDGE = 240;

/** Returns an image as a small PNG data URL, on white. Throws the code `unreadable_image`. */
export function renderLogo({ skia }, sourceBytes) {
  const source = decodeImage(skia, sourceBytes);
  let logo;
  try {
    logo = resizeImage(skia, source, LOGO_LONG_EDGE);
    return `data:image/png;base64,${logo.encodeToBase64(IMAGE_FORMAT_PNG, 100)}`;
  } finally {
    source.dispose();
    logo?.dispose();
  }
}
