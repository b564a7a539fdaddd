import { getState, subscribe } from '../preview/public/deviceState.mjs';
import { clock } from './clock';

const FIX_INTERVAL_MS = 30000;

function selectCoordinates({ hasPositionFix, locationPermission, lat, lon }) {
  return hasPositionFix && locationPermission === 'granted'
    ? { lat, lon }
    : null;
}

function readFix() {
  const coordinates = selectCoordinates(getState());
  return (
    coordinates && { ...coordinates, accuracyMeters: 8, timestamp: clock.now() }
  );
}

export const location = {
  async getCurrentPosition() {
    const fix = readFix();
    if (!fix) {
      throw new Error('The fake phone has no position fix');
    }
    return fix;
  },

  watchPosition(listener) {
    function reportFix() {
      const fix = readFix();
      if (fix) {
        listener(fix);
      }
    }
    const timeoutId = setTimeout(reportFix);
    const intervalId = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribe(selectCoordinates, reportFix);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
      unsubscribe();
    };
  },
};
