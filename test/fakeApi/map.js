import { encode } from '@googlemaps/polyline-codec';
import { getDistance } from 'geolib';

const METERS_PER_SECOND = 8;

/** The fake has no map data: it geocodes from the register, and a route is a straight line. */
export function createMapRoutes(store) {
  function geocode({ query }) {
    const items = store
      .list('property')
      .filter(
        ({ address, lat }) =>
          lat !== undefined &&
          address.toLowerCase().includes(query.q.toLowerCase()),
      )
      .map(({ address, lat, lon }) => ({
        label: address,
        address,
        lat,
        lon,
        source: 'register',
        precision: 'address',
      }));
    return { items };
  }

  function findRoute({ query }) {
    const points = [query.from, query.to].map(pair =>
      pair.split(',').map(Number),
    );
    const distanceMeters = getDistance(
      ...points.map(([lat, lon]) => ({ lat, lon })),
    );
    return {
      distanceMeters,
      durationSeconds: Math.round(distanceMeters / METERS_PER_SECOND),
      polyline: encode(points),
    };
  }

  return [
    { route: 'GET /geocode', handle: geocode },
    { route: 'GET /route', handle: findRoute },
  ];
}
