// A quadtree over degrees. Level n has square cells of 360 / 2^n degrees, numbered in Z-order, so
// the cells inside one cell form a contiguous range at every finer level.

/** Its cell numbers have 52 bits, the most that a JavaScript number holds exactly. */
export const FINEST_LEVEL = 26;

export function getCellSize(level) {
  return 360 / 2 ** level;
}

/** Returns the `{column, row}` of the cell that contains the point. */
export function locateCell({ lat, lon }, level) {
  const toIndex = degrees =>
    Math.min(
      Math.max(Math.floor(degrees / getCellSize(level)), 0),
      2 ** level - 1,
    );
  return { column: toIndex(lon + 180), row: toIndex(lat + 90) };
}

const HALF_BIT_COUNT = FINEST_LEVEL / 2;
const HALF_RANGE = 2 ** HALF_BIT_COUNT;

// Reading binary digits in base 4 puts a zero bit between them.
function spreadBits(index) {
  const spreadHalf = half => parseInt(half.toString(2), 4);
  return (
    spreadHalf(Math.floor(index / HALF_RANGE)) * HALF_RANGE ** 2 +
    spreadHalf(index % HALF_RANGE)
  );
}

export function encodeCell({ column, row }) {
  return spreadBits(row) * 2 + spreadBits(column);
}

/** Returns the inclusive range of the cells of `finerLevel` inside `cell` of `level`. */
export function getCellRange(cell, level, finerLevel) {
  const cellCount = 4 ** (finerLevel - level);
  return [cell * cellCount, (cell + 1) * cellCount - 1];
}

/** Returns the numbers of the cells of `level` that overlap the region. */
export function listCellsInRegion({ lat, lon, latDelta, lonDelta }, level) {
  const first = locateCell(
    { lat: lat - latDelta / 2, lon: lon - lonDelta / 2 },
    level,
  );
  const last = locateCell(
    { lat: lat + latDelta / 2, lon: lon + lonDelta / 2 },
    level,
  );
  const cells = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) {
      cells.push(encodeCell({ column, row }));
    }
  }
  return cells;
}
