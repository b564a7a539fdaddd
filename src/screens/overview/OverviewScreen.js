import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useOverviewQuery } from '../../store/overviewQueries';
import { ManageCard } from './ManageCard';
import { OverviewFigures } from './OverviewFigures';
import { OverviewFilters } from './OverviewFilters';
import { useExport } from './useExport';

const DEFAULT_FILTER = { monthCount: 6 };

export function OverviewScreen() {
  const { t } = useTranslation('overview');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const query = useOverviewQuery(filter);
  const { showExportMenu, isExporting } = useExport(filter);
  useRefetchOnFocus(query);

  // `currentData`, unlike `data`, never holds the figures of the previous filter.
  function renderFigures() {
    if (query.error && !query.isFetching) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!query.currentData) {
      return <Skeleton rowCount={6} />;
    }
    return <OverviewFigures overview={query.currentData} />;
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
      <ScrollContent onRefresh={query.refetch}>
        {renderFigures()}
        <ManageCard onExport={showExportMenu} />
      </ScrollContent>
    </Screen>
  );
}
