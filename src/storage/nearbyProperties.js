import { getDistance } from 'geolib';
import { FINEST_LEVEL, getCellRange, getCellSize } from '../domain/mapGrid';
import { STORED_LEVELS } from './migrations';
import { selectJson, selectRows } from './select';

// An organisation's properties occupy only a few cells of this level, which are 150 km wide.
const FIRST_LEVEL = 8;
const DESCENT_LEVELS = STORED_LEVELS.filter(level => level >= FIRST_LEVEL);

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
  for (const level of DESCENT_LEVELS) {
    const rows = await selectRows(
      executor,
      `SELECT cell, property_count AS count,
        lat_sum / property_count AS lat, lon_sum / property_count AS lon
      FROM json_each(?) CROSS JOIN map_cell
        ON level = ? AND cell BETWEEN value ->> 0 AND value ->> 1 AND property_count > 0`,
      [serializeRanges(cells, parentLevel, level), level],
    );
    const size = getCellSize(level);
    cells = pruneCells(
      rows.map(row => measureCell(row, size, origin)),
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
      distanceMeters: getDistance([lon, lat], [property.lon, property.lat]),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
