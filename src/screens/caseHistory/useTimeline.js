import { useMemo } from 'react';
import { createTimeline } from '../../domain/caseTimeline';
import { useSettings } from '../../hooks/useSettings';
import { useCaseHistoryQuery } from '../../store/localQueries';

/** `history` and `entries` are undefined until the phone's database has been read. */
export function useTimeline(propertyId) {
  const { timeZone } = useSettings();
  const {
    currentData: history,
    error,
    refetch,
  } = useCaseHistoryQuery(propertyId);
  const entries = useMemo(
    () => history && createTimeline(history, timeZone),
    [history, timeZone],
  );
  return { history, entries, error, refetch };
}
