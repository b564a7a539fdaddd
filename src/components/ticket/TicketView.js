import { useTranslation } from 'react-i18next';
import { useDocumentTicket } from '../../hooks/useDocumentTicket';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { TicketPaper } from './TicketPaper';

/** Shows what the printer prints for `document`, which is a `DocumentDraft` if `isDraft` is set. */
export function TicketView({ document, isDraft = false }) {
  const { t } = useTranslation('printer');
  const { syncNow } = useSyncStatus();
  const { ticket, isLoading, refetch } = useDocumentTicket(document, {
    isDraft,
  });

  if (ticket) {
    return <TicketPaper ticket={ticket} />;
  }
  if (isLoading) {
    return <Skeleton rowCount={3} />;
  }
  return (
    <EmptyState
      icon="receipt-outline"
      tone="warning"
      title={t('ticketUnavailableTitle')}
      message={t('ticketUnavailableMessage')}
      action={{
        label: t('common:actions.retry'),
        onPress: () => Promise.all([refetch(), syncNow()]),
      }}
    />
  );
}
