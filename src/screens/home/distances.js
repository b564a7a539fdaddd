import { getDistance } from 'geolib';
import { isPinned } from '../../domain/mapRegion';

/** Adds `distanceMeters` from `position` to each property that has coordinates. */
export function addDistances(properties, position) {
  return properties.map(property =>
    position && isPinned(property)
      ? { ...property, distanceMeters: getDistance(position, property) }
      : property,
  );
}

/** Nearest first. Properties without a distance come last, by address. */
export function sortByDistance(properties) {
  const getSortKey = property => property.distanceMeters ?? Number.MAX_VALUE;
  return [...properties].sort(
    (first, second) =>
      getSortKey(first) - getSortKey(second) ||
      first.address.localeCompare(second.address),
  );
}
