import { useTranslation } from 'react-i18next';
import { List, Screen } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useReportedSitesQuery } from '../../store/localQueries';
import { PropertyCard } from '../property/PropertyCard';

export function ReportedSitesScreen() {
  const { t } = useTranslation('case');
  const { syncNow } = useSyncStatus();
  const { data, error, refetch } = useReportedSitesQuery();
  return (
    <Screen title={t('reportedSites.title')}>
      <List
        items={data}
        error={error}
        onRefresh={() => Promise.all([refetch(), syncNow()])}
        renderItem={site => <PropertyCard property={site} />}
        empty={{
          icon: 'flag-outline',
          title: t('reportedSites.emptyTitle'),
          message: t('reportedSites.emptyMessage'),
        }}
      />
    </Screen>
  );
}
