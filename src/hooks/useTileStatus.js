import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';

const TILE_TIMEOUT_MS = 8000;
// Offline, only tiles in the phone's cache can arrive, and those are quick.
const OFFLINE_TILE_TIMEOUT_MS = 1500;

/** The map reports no tile error, so a timeout on `onTilesLoaded` stands for one. */
export function useTileStatus() {
  const isOnline = useIsOnline();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setHasTimedOut(true),
      isOnline ? TILE_TIMEOUT_MS : OFFLINE_TILE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOnline]);

  const onTilesLoaded = useCallback(() => setHasLoaded(true), []);
  return { haveTilesFailed: hasTimedOut && !hasLoaded, onTilesLoaded };
}
