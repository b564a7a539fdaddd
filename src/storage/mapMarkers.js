import {
  FINEST_LEVEL,
  getCellRange,
  listCellsInRegion,
} from '../domain/mapGrid';
import { STORED_LEVELS } from './migrations';
import { getPropertiesByRowId } from './properties';
import { selectRows } from './select';

// A region overlaps at most one more column and one more row than it spans.
const MAX_COLUMN_SPAN = 7;
const MAX_ROW_SPAN = 11;
export const MAX_MARKER_COUNT = (MAX_COLUMN_SPAN + 1) * (MAX_ROW_SPAN + 1);

function chooseLevel({ latDelta, lonDelta }) {
  const minCellSize = Math.max(
    lonDelta / MAX_COLUMN_SPAN,
    latDelta / MAX_ROW_SPAN,
  );
  const level = Math.floor(Math.log2(360 / minCellSize));
  return Math.min(Math.max(level, 0), FINEST_LEVEL);
}

/** Totals each of `cells`, from the nearest stored level or, below those, from the properties. */
function selectClusters(executor, cells, level) {
  const storedLevel = STORED_LEVELS.find(candidate => candidate >= level);
  const ranges = JSON.stringify(
    cells.map(cell => getCellRange(cell, level, storedLevel ?? FINEST_LEVEL)),
  );
  if (storedLevel === undefined) {
    return selectRows(
      executor,
      `SELECT key AS cell_index, count(*) AS count, avg(lat) AS lat, avg(lon) AS lon, min(row_id) AS row_id
      FROM json_each(?) CROSS JOIN property ON cell BETWEEN value ->> 0 AND value ->> 1
      GROUP BY key`,
      [ranges],
    );
  }
  return selectRows(
    executor,
    `SELECT key AS cell_index, sum(property_count) AS count, sum(lat_sum) / sum(property_count) AS lat,
      sum(lon_sum) / sum(property_count) AS lon, sum(row_id_sum) AS row_id
    FROM json_each(?) CROSS JOIN map_cell
      ON level = ? AND cell BETWEEN value ->> 0 AND value ->> 1 AND property_count > 0
    GROUP BY key`,
    [ranges, storedLevel],
  );
}

/** Resolves to one marker for each occupied grid cell of `region`: at most `MAX_MARKER_COUNT`. */
export function listMapMarkers(database, region) {
  const level = chooseLevel(region);
  const cells = listCellsInRegion(region, level);
  return database.transaction(async transaction => {
    const clusters = await selectClusters(transaction, cells, level);
    const propertiesByRowId = await getPropertiesByRowId(
      transaction,
      clusters
        .filter(cluster => cluster.count === 1)
        .map(cluster => cluster.row_id),
    );
    return clusters.map(
      ({ cell_index: cellIndex, count, lat, lon, row_id: rowId }) => {
        if (count > 1) {
          return { id: `${level}/${cells[cellIndex]}`, lat, lon, count };
        }
        const property = propertiesByRowId.get(rowId);
        return {
          id: property.id,
          lat: property.lat,
          lon: property.lon,
          count,
          property,
        };
      },
    );
  });
}

const TOWN_LEVEL = 11;

/** `center` is the middle of the densest 20 km cell, which a few misplaced pins cannot move. */
export async function summarizeRegister(executor) {
  const [summary] = await selectRows(
    executor,
    `SELECT sum(property_count) AS pinned_count, max(property_count),
      lat_sum / property_count AS lat, lon_sum / property_count AS lon
    FROM map_cell WHERE level = ? AND property_count > 0`,
    [TOWN_LEVEL],
  );
  return summary.pinned_count
    ? {
        pinnedCount: summary.pinned_count,
        center: { lat: summary.lat, lon: summary.lon },
      }
    : { pinnedCount: 0, center: null };
}
