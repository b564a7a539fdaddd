import Geolocation from '@react-native-community/geolocation';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 15000,
  fastestInterval: 5000,
  maximumAge: 60000,
};
/** iOS ignores the intervals and reports every second. */
const MIN_FIX_INTERVAL_MS = 4000;

/** Creates `services.location`. */
export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to Android's own provider on a phone without Google Play services.
    locationProvider: 'playServices',
  });

  return {
    /** Keep one watch at a time: the library reuses a watch ID that is still active. */
    watchPosition(listener) {
      let lastTimestamp = -Infinity;

      function reportFix({ coords, timestamp }) {
        if (Math.abs(timestamp - lastTimestamp) >= MIN_FIX_INTERVAL_MS) {
          lastTimestamp = timestamp;
          listener({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyMeters: coords.accuracy,
            timestamp,
          });
        }
      }

      // A lost signal is routine indoors, and the watch goes on. The caller sees its last fix age.
      const ignoreError = () => {};
      const watchId = Geolocation.watchPosition(
        reportFix,
        ignoreError,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
