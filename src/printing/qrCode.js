import { encode } from 'uqr';
import { createBitmap, setDot } from './bitmap';

/**
 * @param {number} moduleSize The side of one module, in dots.
 * @returns {import('./bitmap').Bitmap} The code without its quiet zone.
 */
export function createQrBitmap(text, moduleSize) {
  const { data: modules, size } = encode(text, { ecc: 'M', border: 0 });
  const side = size * moduleSize;
  const bitmap = createBitmap(side, side);
  const { bytesPerRow, data } = bitmap;
  modules.forEach((moduleRow, rowIndex) => {
    const top = rowIndex * moduleSize;
    for (let x = 0; x < side; x++) {
      if (moduleRow[Math.floor(x / moduleSize)]) {
        setDot(bitmap, x, top);
      }
    }
    for (let y = top + 1; y < top + moduleSize; y++) {
      data.copyWithin(
        y * bytesPerRow,
        top * bytesPerRow,
        (top + 1) * bytesPerRow,
      );
    }
  });
  return bitmap;
}
