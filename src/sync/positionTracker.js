const MAX_FIX_AGE_MS = 2 * 60 * 1000;
const MAX_ACCURACY_METERS = 100;

/** Keeps the last fix, so that an action can record its position without waiting for one. */
export function createPositionTracker(
  { permissions, location, clock },
  onChange,
) {
  let position = null;
  let isActive = false;
  let stopWatching = null;

  function applyPermission(permission) {
    if (permission !== 'granted') {
      position = null;
    }
    if (isActive && permission === 'granted') {
      stopWatching ??= location.watchPosition(fix => {
        position = fix;
        onChange({ position });
      });
    } else {
      stopWatching?.();
      stopWatching = null;
    }
    onChange({ permission, position });
    return permission;
  }

  return {
    /** Watches while the app is in the foreground. The permission may have changed meanwhile. */
    async setActive(nextIsActive) {
      isActive = nextIsActive;
      applyPermission(await permissions.check('location'));
    },

    async requestPermission() {
      return applyPermission(await permissions.request('location'));
    },

    /** Returns the API's `Position`, or undefined if the last fix is too old or too coarse. */
    getRecentPosition() {
      const isUsable =
        position &&
        Math.abs(clock.now() - position.timestamp) < MAX_FIX_AGE_MS &&
        position.accuracyMeters <= MAX_ACCURACY_METERS;
      return isUsable
        ? {
            lat: position.lat,
            lon: position.lon,
            accuracyMeters: position.accuracyMeters,
          }
        : undefined;
    },
  };
}
