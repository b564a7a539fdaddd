import { getDistance } from 'geolib';
import {
  FINEST_LEVEL,
  getCellRange,
  getCellSize,
  locateCell,
} from '../domain/mapGrid';
import { STORED_LEVELS } from './migrations';
import { selectJson, selectRows } from './select';

/** Returns the least and greatest distance from `origin` to the cell around `point`, in degrees. */
function measureCell(point, level, origin) {
  const size = getCellSize(level);
  const { column, row } = locateCell(point, level);
  const lonGap = Math.abs((column + 0.5) * size - 180 - origin.lon);
  const latGap = Math.abs((row + 0.5) * size - 90 - origin.lat);
  const measure = margin =>
    Math.hypot(
      Math.max(lonGap + margin, 0) * origin.lonScale,
      Math.max(latGap + margin, 0),
    );
  return { minDistance: measure(-size / 2), maxDistance: measure(size / 2) };
}

/** Keeps the cells that can hold one of the `limit` nearest properties. */
function pruneCells(cells, limit) {
  let enclosedCount = 0;
  const boundaryCell = [...cells]
    .sort((first, second) => first.maxDistance - second.maxDistance)
    .find(cell => {
      enclosedCount += cell.count;
      return enclosedCount >= limit;
    });
  return boundaryCell
    ? cells.filter(cell => cell.minDistance <= boundaryCell.maxDistance)
    : cells;
}

function serializeRanges(cells, level, finerLevel) {
  return JSON.stringify(
    cells.map(({ cell }) => getCellRange(cell, level, finerLevel)),
  );
}

/** Descends the stored grid levels, so the work does not grow with the register or the distance. */
async function findCandidateRanges(executor, origin, limit) {
  let cells = [{ cell: 0 }];
  let parentLevel = 0;
  for (const level of STORED_LEVELS) {
    const rows = await selectRows(
      executor,
      `SELECT cell, property_count AS count,
        lat_sum / property_count AS lat, lon_sum / property_count AS lon
      FROM json_each(?) CROSS JOIN map_cell
        ON level = ? AND cell BETWEEN value ->> 0 AND value ->> 1 AND property_count > 0`,
      [serializeRanges(cells, parentLevel, level), level],
    );
    cells = pruneCells(
      rows.map(row => ({
        cell: row.cell,
        count: row.count,
        ...measureCell(row, level, origin),
      })),
      limit,
    );
    parentLevel = level;
  }
  return serializeRanges(cells, parentLevel, FINEST_LEVEL);
}

/** Resolves to the `limit` nearest properties, nearest first, each with `distanceMeters`. */
export async function listNearbyProperties(executor, { lat, lon }, limit) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const ranges = await findCandidateRanges(
    executor,
    { lat, lon, lonScale },
    limit,
  );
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
      distanceMeters: getDistance({ lat, lon }, property),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
