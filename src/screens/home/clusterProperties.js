import { isPinned } from '../../domain/mapRegion';

const COLUMN_COUNT = 7;
const ROW_COUNT = 10;

const getMean = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

// Cell sizes are powers of two, so that panning does not regroup the markers.
const getCellSize = (delta, cellCount) =>
  2 ** Math.ceil(Math.log2(delta / cellCount));

/**
 * Groups the properties inside `region` by grid cell, into markers shaped like
 * those of `useMapMarkersQuery`. Each also lists its `members`.
 */
export function clusterProperties(properties, region) {
  const cellHeight = getCellSize(region.latDelta, ROW_COUNT);
  const cellWidth = getCellSize(region.lonDelta, COLUMN_COUNT);
  const isVisible = ({ lat, lon }) =>
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lon - region.lon) <= region.lonDelta / 2;
  const membersByCell = new Map();

  for (const property of properties.filter(isPinned).filter(isVisible)) {
    const cell = `${Math.floor(property.lat / cellHeight)}:${Math.floor(property.lon / cellWidth)}`;
    if (!membersByCell.has(cell)) {
      membersByCell.set(cell, []);
    }
    membersByCell.get(cell).push(property);
  }

  return [...membersByCell].map(([cell, members]) => ({
    id: members.length === 1 ? members[0].id : cell,
    lat: getMean(members.map(member => member.lat)),
    lon: getMean(members.map(member => member.lon)),
    count: members.length,
    property: members.length === 1 ? members[0] : undefined,
    members,
  }));
}
