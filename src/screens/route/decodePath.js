import { decode } from '@googlemaps/polyline-codec';

/** Returns the points of the API's `Route`. */
export function decodePath(route) {
  return decode(route.polyline).map(([lat, lon]) => ({ lat, lon }));
}
