import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  RefreshFailureBanner,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useOverviewQuery } from '../../store/overviewQueries';
import { ManageCard } from './ManageCard';
import { OverviewFigures } from './OverviewFigures';
import { OverviewFilters } from './OverviewFilters';
import { SetupCard } from './SetupCard';
import { useExport } from './useExport';

const DEFAULT_FILTER = { monthCount: 6 };

export function OverviewScreen() {
  const { t } = useTranslation('overview');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const query = useOverviewQuery(filter);
  const { showExportMenu, isExporting } = useExport(filter);
  useRefetchOnFocus(query);

  // `currentData`, unlike `data`, never holds the figures of the previous filter.
  const overview = query.currentData;
  const hasFailed = query.isError && !query.isFetching;

  function renderFigures() {
    if (overview) {
      return <OverviewFigures overview={overview} />;
    }
    return hasFailed ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton rowCount={6} />
    );
  }

  return (
    <Screen
      title={t('title')}
      actions={[
        {
          icon: 'download-outline',
          label: t('export.title'),
          disabled: isExporting,
          onPress: showExportMenu,
        },
      ]}
      footer={
        isExporting && (
          <Button variant="outline" isLoading label={t('export.preparing')} />
        )
      }
    >
      <OverviewFilters filter={filter} onChange={setFilter} />
      {overview && hasFailed && (
        <RefreshFailureBanner onRetry={query.refetch} />
      )}
      <ScrollContent onRefresh={query.refetch}>
        {overview?.byType.length === 0 && <SetupCard />}
        {renderFigures()}
        <ManageCard onExport={showExportMenu} />
      </ScrollContent>
    </Screen>
  );
}
