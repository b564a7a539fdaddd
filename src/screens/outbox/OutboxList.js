import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { List, SectionTitle } from '../../components';
import { createOutboxEntries } from '../../domain/outboxEntries';
import { useOutboxItemsQuery } from '../../store/localQueries';
import { OutboxCard } from './OutboxCard';
import { SyncBanner } from './SyncBanner';

const SETTLED_HEADING = { id: 'settled' };

function useOutboxRows(items) {
  const uploads = useSelector(state => state.outbox);
  return useMemo(() => {
    if (!items) {
      return undefined;
    }
    const { unsent, settled } = createOutboxEntries(items, uploads);
    return settled.length > 0
      ? [...unsent, SETTLED_HEADING, ...settled]
      : unsent;
  }, [items, uploads]);
}

export function OutboxList({ onRefresh }) {
  const { t } = useTranslation('outbox');
  const { data: items, error, refetch } = useOutboxItemsQuery();
  return (
    <List
      items={useOutboxRows(items)}
      getItemType={row => (row === SETTLED_HEADING ? 'heading' : 'entry')}
      renderItem={row =>
        row === SETTLED_HEADING ? (
          <SectionTitle>{t('settledHeading')}</SectionTitle>
        ) : (
          <OutboxCard entry={row} />
        )
      }
      header={<SyncBanner />}
      empty={{
        icon: 'cloud-done-outline',
        title: t('emptyTitle'),
        message: t('emptyMessage'),
      }}
      error={error}
      onRetry={refetch}
      onRefresh={onRefresh}
    />
  );
}
