import { skipToken } from '@reduxjs/toolkit/query';
import { getDistance } from 'geolib';
import { useState } from 'react';
import { usePosition } from '../../hooks/usePosition';
import { useRouteQuery } from '../../store/mapQueries';

const REROUTE_DISTANCE_METERS = 150;

/** Follows the phone's position in steps, so that a wandering fix asks for no new route. */
function useOrigin() {
  const { position } = usePosition();
  const [origin, setOrigin] = useState(null);
  if (
    position &&
    (!origin || getDistance(origin, position) > REROUTE_DISTANCE_METERS)
  ) {
    setOrigin({ lat: position.lat, lon: position.lon });
  }
  return position && origin;
}

/** Returns the route from the phone's position to a property, or the `error` in its place. */
export function useRouteTo({ lat, lon }) {
  const origin = useOrigin();
  const { data, error, isFetching, refetch } = useRouteQuery(
    origin ? { from: origin, to: { lat, lon } } : skipToken,
  );
  // The last route stays through a lost connection, but not once the server says that there is none.
  const isRefused = error?.status === 422;
  return {
    route: origin && !isRefused ? data : undefined,
    error: isFetching ? undefined : error,
    retry: refetch,
  };
}
