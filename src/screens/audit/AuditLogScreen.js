import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, RowCard, Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useAuditPagesInfiniteQuery } from '../../store/overviewQueries';
import { getActionLabel, getEntryAppearance } from './auditActions';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditFilters } from './AuditFilters';

export function AuditLogScreen({ route }) {
  const { t } = useTranslation('audit');
  const { formatDateTime } = useFormatters();
  const [filter, setFilter] = useState({
    propertyId: route.params?.propertyId,
  });
  const [openEntry, setOpenEntry] = useState(null);
  const query = useAuditPagesInfiniteQuery(filter);
  const isFiltered = Object.values(filter).some(Boolean);

  function renderEntry(entry) {
    const lines = [
      joinDetails(entry.entityLabel, entry.address),
      joinDetails(formatDateTime(entry.at), entry.officerName),
    ];
    return (
      <RowCard
        {...getEntryAppearance(entry)}
        title={getActionLabel(t, `${entry.entityType}.${entry.action}`)}
        subtitle={lines.filter(Boolean).join('\n')}
        onPress={() => setOpenEntry(entry)}
      />
    );
  }

  const noResults = {
    icon: 'funnel-outline',
    title: t('noResultsTitle'),
    message: t('noResultsMessage'),
    action: { label: t('clearFilters'), onPress: () => setFilter({}) },
  };
  const noEntries = {
    icon: 'list-outline',
    title: t('emptyTitle'),
    message: t('emptyMessage'),
  };

  return (
    <Screen title={t('title')}>
      <AuditFilters
        filter={filter}
        onChange={patch => setFilter({ ...filter, ...patch })}
      />
      <PagedList
        query={query}
        renderItem={renderEntry}
        empty={isFiltered ? noResults : noEntries}
      />
      {openEntry && (
        <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />
      )}
    </Screen>
  );
}
