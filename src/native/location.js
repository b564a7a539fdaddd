import Geolocation from '@react-native-community/geolocation';
import { waitAtMost } from '../sync/concurrency';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 15000,
  fastestInterval: 5000,
  maximumAge: 60000,
};
/** iOS ignores the intervals and reports every second. */
const MIN_FIX_INTERVAL_MS = 4000;
const FIX_TIMEOUT_MS = 20000;

/** A lost signal is routine indoors: the watch goes on, and callers check the age of their fix. */
function ignoreError() {}

/** Creates `services.location`. */
export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to Android's own provider on a phone without Google Play services.
    locationProvider: 'playServices',
  });

  // All listeners share one watch: with several, the library reuses a watch ID that is still active.
  const listeners = new Set();
  let watchId = null;
  let lastTimestamp = -Infinity;

  function reportFix({ coords, timestamp }) {
    // iOS marks invalid coordinates with a negative accuracy, for which the server refuses a record.
    const isInvalid = coords.accuracy < 0;
    const isTooSoon = Math.abs(timestamp - lastTimestamp) < MIN_FIX_INTERVAL_MS;
    if (isInvalid || isTooSoon) {
      return;
    }
    lastTimestamp = timestamp;
    const fix = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: coords.accuracy,
      timestamp,
    };
    listeners.forEach(listener => listener(fix));
  }

  function watchPosition(listener) {
    listeners.add(listener);
    lastTimestamp = -Infinity;
    watchId ??= Geolocation.watchPosition(
      reportFix,
      ignoreError,
      WATCH_OPTIONS,
    );
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        Geolocation.clearWatch(watchId);
        watchId = null;
      }
    };
  }

  /** The library's own `getCurrentPosition` ignores its timeout on Google Play services. */
  async function getCurrentPosition() {
    let stopWatching;
    const nextFix = new Promise(resolve => {
      stopWatching = watchPosition(resolve);
    });
    const fix = await waitAtMost(nextFix, FIX_TIMEOUT_MS);
    stopWatching();
    if (!fix) {
      throw new Error(`No position fix within ${FIX_TIMEOUT_MS} ms`);
    }
    return fix;
  }

  return { getCurrentPosition, watchPosition };
}
