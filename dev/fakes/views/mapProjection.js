// World units are metres east and south of the demo town's centre. A viewport is a
// centre `{x, y}` in those units and a `scale` in pixels per metre.
const ORIGIN = { lat: 43.3, lon: 5.37 };
const METERS_PER_LAT_DEGREE = 111320;
const METERS_PER_LON_DEGREE =
  METERS_PER_LAT_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
const MAX_SCALE = 6;

export function projectPoint({ lat, lon }) {
  return {
    x: (lon - ORIGIN.lon) * METERS_PER_LON_DEGREE,
    y: (ORIGIN.lat - lat) * METERS_PER_LAT_DEGREE,
  };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: ORIGIN.lat - y / METERS_PER_LAT_DEGREE,
    lon: ORIGIN.lon + x / METERS_PER_LON_DEGREE,
  };
}

export function scaleViewport(viewport, factor) {
  return { ...viewport, scale: Math.min(MAX_SCALE, viewport.scale * factor) };
}

export function createRegionViewport(region, { width, height }) {
  const scale = Math.min(
    MAX_SCALE,
    width / (region.lonDelta * METERS_PER_LON_DEGREE),
    height / (region.latDelta * METERS_PER_LAT_DEGREE),
  );
  return { ...projectPoint(region), scale };
}

/** `padding` is a number of pixels, or `{top, right, bottom, left}`. */
export function createBoundsViewport(points, padding, { width, height }) {
  const {
    top = padding,
    right = padding,
    bottom = padding,
    left = padding,
  } = padding;
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const { x, y, scale } = createRegionViewport(
    {
      lat: (Math.min(...lats) + Math.max(...lats)) / 2,
      lon: (Math.min(...lons) + Math.max(...lons)) / 2,
      latDelta: Math.max(...lats) - Math.min(...lats),
      lonDelta: Math.max(...lons) - Math.min(...lons),
    },
    { width: width - left - right, height: height - top - bottom },
  );
  return {
    x: x + (right - left) / 2 / scale,
    y: y + (bottom - top) / 2 / scale,
    scale,
  };
}

export function getViewportRegion(viewport, { width, height }) {
  return {
    ...unprojectPoint(viewport),
    latDelta: height / viewport.scale / METERS_PER_LAT_DEGREE,
    lonDelta: width / viewport.scale / METERS_PER_LON_DEGREE,
  };
}

export function createPathData(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
