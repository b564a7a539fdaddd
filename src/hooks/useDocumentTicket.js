import { useMemo } from 'react';
import { getDisplayNumber } from '../domain/documentTypes';
import { createDocumentTicket } from '../printing/documentTicket';
import {
  useCaseHistoryQuery,
  useSettingsRevisionQuery,
} from '../store/localQueries';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

/**
 * Returns `{ticket, isLoading, refetch}`. After loading, `ticket` is still undefined if the phone
 * lacks the settings revision that the document was issued under: no other may take its place.
 */
export function useDocumentTicket(document, { isDraft, isCopy }) {
  const { serverUrl } = useServices();
  const profile = useProfile();
  const settingsQuery = useSettingsRevisionQuery(
    document.snapshot.settingsRevision,
  );
  const historyQuery = useCaseHistoryQuery(document.propertyId);
  const settings = settingsQuery.currentData;
  const history = historyQuery.currentData;

  const ticket = useMemo(() => {
    if (!settings || !history) {
      return undefined;
    }
    return createDocumentTicket({
      document: isDraft ? { ...document, officer: profile } : document,
      settings,
      relatedNumbers: Object.fromEntries(
        history.documents.map(other => [other.id, getDisplayNumber(other)]),
      ),
      serverUrl,
      isDraft,
      isCopy,
    });
  }, [document, history, isDraft, profile, serverUrl, settings, isCopy]);

  return {
    ticket,
    isLoading: !ticket && (settingsQuery.isFetching || historyQuery.isFetching),
    refetch() {
      settingsQuery.refetch();
      historyQuery.refetch();
    },
  };
}
