import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { usePosition } from '../../hooks/usePosition';
import {
  useAssignedPropertiesQuery,
  useNearbyPropertiesQuery,
  useRegisterQuery,
} from '../../store/localQueries';
import { addDistances, sortByDistance } from './distances';

// Three decimals are about 100 m, so a wandering fix does not query again.
const roundCoordinate = degrees => Number(degrees.toFixed(3));

/**
 * Returns the properties of the `assigned` or `nearby` filter, nearest first.
 * Without a position, or if no property has a pin, `nearby` lists the latest ones.
 */
export function useFilteredProperties(filter) {
  const { position } = usePosition();
  const isNearby = filter === 'nearby';
  const assignedQuery = useAssignedPropertiesQuery();
  const nearbyQuery = useNearbyPropertiesQuery(
    isNearby && position
      ? {
          lat: roundCoordinate(position.lat),
          lon: roundCoordinate(position.lon),
        }
      : skipToken,
  );
  const hasNoNearest = !position || nearbyQuery.data?.length === 0;
  const registerQuery = useRegisterQuery(
    isNearby && hasNoNearest ? {} : skipToken,
  );
  const unassignedQuery = hasNoNearest ? registerQuery : nearbyQuery;
  const { data, error, refetch } = isNearby ? unassignedQuery : assignedQuery;
  const properties = useMemo(
    () => data && sortByDistance(addDistances(data, position)),
    [data, position],
  );
  return { properties, error, refetch };
}
