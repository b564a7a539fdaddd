import { getBounds } from 'geolib';

const WORLD_REGION = { lat: 20, lon: 0, latDelta: 120, lonDelta: 120 };

// About 400 m: a few blocks.
const STREET_DELTA = 0.004;
const MARGIN_FACTOR = 1.5;

export const isPinned = property => property.lat !== undefined;

/** Returns a map region that shows every point, or the world if there is none. */
export function getEnclosingRegion(points, minimumDelta = STREET_DELTA) {
  if (points.length === 0) {
    return WORLD_REGION;
  }
  const { minLat, maxLat, minLng, maxLng } = getBounds(
    points.map(({ lat, lon }) => ({ lat, lon })),
  );
  return {
    lat: (minLat + maxLat) / 2,
    lon: (minLng + maxLng) / 2,
    latDelta: Math.min(
      WORLD_REGION.latDelta,
      Math.max(minimumDelta, (maxLat - minLat) * MARGIN_FACTOR),
    ),
    lonDelta: Math.min(
      WORLD_REGION.lonDelta,
      Math.max(minimumDelta, (maxLng - minLng) * MARGIN_FACTOR),
    ),
  };
}
