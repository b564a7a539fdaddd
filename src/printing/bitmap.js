/**
 * One bit per dot, 1 for black, most significant bit first: the layout of `GS v 0`.
 * @typedef {{bytesPerRow: number, height: number, data: Uint8Array}} Bitmap
 */

/** @returns {Bitmap} A white bitmap at least `width` dots wide. */
export function createBitmap(width, height) {
  const bytesPerRow = Math.ceil(width / 8);
  return { bytesPerRow, height, data: new Uint8Array(bytesPerRow * height) };
}

/* eslint-disable no-bitwise */

export function setDot(bitmap, x, y) {
  bitmap.data[y * bitmap.bytesPerRow + (x >> 3)] |= 0x80 >> (x & 7);
}

export function hasDot(bitmap, x, y) {
  const byte = bitmap.data[y * bitmap.bytesPerRow + (x >> 3)];
  return (byte & (0x80 >> (x & 7))) !== 0;
}

/* eslint-enable no-bitwise */

/** @returns {string} SVG path data with one rectangle per horizontal run of dots. */
export function convertToSvgPath(bitmap) {
  const width = bitmap.bytesPerRow * 8;
  let path = '';
  for (let y = 0; y < bitmap.height; y++) {
    let runLength = 0;
    for (let x = 0; x <= width; x++) {
      if (x < width && hasDot(bitmap, x, y)) {
        runLength++;
      } else if (runLength > 0) {
        path += `M${x} ${y}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return path;
}
