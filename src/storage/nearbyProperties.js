import { getDistance } from 'geolib';
import {
  FINEST_LEVEL,
  getCellRange,
  getCellSize,
  listCellsInRegion,
} from '../domain/mapGrid';
import { STORED_LEVELS } from './migrations';
import { selectJson, selectRows } from './select';

// An organisation's properties occupy only a few cells of this level, which are 150 km wide.
const FIRST_LEVEL = 8;
const DESCENT_LEVELS = STORED_LEVELS.filter(level => level >= FIRST_LEVEL);
const LAST_LEVEL = STORED_LEVELS.at(-1);

// About a kilometre, in degrees.
const LOCAL_MARGIN = 4 * getCellSize(LAST_LEVEL);

/** Adds the least and greatest distance from `origin` to a cell, in degrees of latitude. */
function measureCell({ cell, count, lat, lon }, size, origin) {
  const halfSize = size / 2;
  const latGap = Math.abs(lat - ((lat + 90) % size) + halfSize - origin.lat);
  const lonGap = Math.abs(lon - ((lon + 180) % size) + halfSize - origin.lon);
  return {
    cell,
    count,
    minDistance: Math.hypot(
      Math.max(latGap - halfSize, 0),
      Math.max(lonGap - halfSize, 0) * origin.lonScale,
    ),
    maxDistance: Math.hypot(
      latGap + halfSize,
      (lonGap + halfSize) * origin.lonScale,
    ),
  };
}

/**
 * Resolves to the `radius` that encloses `limit` properties, and the `cells` of `level` within it.
 * It considers only `parentCells`. With fewer properties, `radius` is infinite.
 */
async function selectCandidateCells(
  executor,
  { origin, limit },
  parentCells,
  parentLevel,
  level,
) {
  const rows = await selectRows(
    executor,
    `SELECT cell, property_count AS count,
      lat_sum / property_count AS lat, lon_sum / property_count AS lon
    FROM json_each(?) CROSS JOIN map_cell
      ON level = ? AND cell BETWEEN value ->> 0 AND value ->> 1 AND property_count > 0`,
    [serializeRanges(parentCells, parentLevel, level), level],
  );
  const size = getCellSize(level);
  const cells = rows
    .map(row => measureCell(row, size, origin))
    .sort((first, second) => first.maxDistance - second.maxDistance);
  let enclosedCount = 0;
  const radius =
    cells.find(cell => (enclosedCount += cell.count) >= limit)?.maxDistance ??
    Infinity;
  return {
    radius,
    cells: cells
      .filter(cell => cell.minDistance <= radius)
      .map(({ cell }) => cell),
  };
}

function serializeRanges(cells, level, finerLevel) {
  return JSON.stringify(
    cells.map(cell => getCellRange(cell, level, finerLevel)),
  );
}

/** In a town, the cells around the origin are enough. Resolves to null when they are not. */
async function findCellsAround(executor, search) {
  const { lat, lon, lonScale } = search.origin;
  const region = {
    lat,
    lon,
    latDelta: 2 * LOCAL_MARGIN,
    lonDelta: 2 * LOCAL_MARGIN,
  };
  const localCells = listCellsInRegion(region, LAST_LEVEL);
  const { radius, cells } = await selectCandidateCells(
    executor,
    search,
    localCells,
    LAST_LEVEL,
    LAST_LEVEL,
  );
  return radius <= LOCAL_MARGIN * lonScale ? cells : null;
}

/** Descends the grid levels, so the work grows with neither the register nor the distance to it. */
async function findCellsByDescent(executor, search) {
  let cells = [0];
  let parentLevel = 0;
  for (const level of DESCENT_LEVELS) {
    ({ cells } = await selectCandidateCells(
      executor,
      search,
      cells,
      parentLevel,
      level,
    ));
    parentLevel = level;
  }
  return cells;
}

/** Resolves to the `limit` nearest properties, nearest first, each with `distanceMeters`. */
export async function listNearbyProperties(executor, { lat, lon }, limit) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const search = { origin: { lat, lon, lonScale }, limit };
  const cells =
    (await findCellsAround(executor, search)) ??
    (await findCellsByDescent(executor, search));
  const ranges = serializeRanges(cells, LAST_LEVEL, FINEST_LEVEL);
  const properties = await selectJson(
    executor,
    `SELECT json FROM property WHERE row_id IN (
      SELECT row_id FROM json_each(?1) CROSS JOIN property ON cell BETWEEN value ->> 0 AND value ->> 1
      ORDER BY (lat - ?2) * (lat - ?2) + (lon - ?3) * (lon - ?3) * ?4 LIMIT ?5
    )`,
    [ranges, lat, lon, lonScale ** 2, limit],
  );
  return properties
    .map(property => ({
      ...property,
      distanceMeters: getDistance([lon, lat], [property.lon, property.lat]),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
