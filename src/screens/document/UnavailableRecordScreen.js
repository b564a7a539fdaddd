import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent, Screen } from '../../components';

/** Shows why `query` has no record: it is loading, it failed, or the phone does not have the record. */
export function UnavailableRecordScreen({ title, query }) {
  const { t } = useTranslation('document');

  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={{
              label: t('common:actions.retry'),
              onPress: () => query.refetch(),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
