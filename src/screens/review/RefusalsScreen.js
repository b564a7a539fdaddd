import { useTranslation } from 'react-i18next';
import { PagedList, RowCard, Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useRefusalsInfiniteQuery } from '../../store/reviewQueries';

export function RefusalsScreen({ navigation }) {
  const { t } = useTranslation('review');
  const { formatDate } = useFormatters();
  const query = useRefusalsInfiniteQuery({});

  function formatSubtitle({ type, address, refusedAt, officer }) {
    return [
      type && t(`common:documentTypes.${type}`),
      address,
      joinDetails(formatDate(refusedAt), officer.fullName),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Screen title={t('refusals.title')}>
      <PagedList
        query={query}
        keyExtractor={refusal => refusal.documentId + refusal.refusedAt}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('refusals.emptyTitle'),
          message: t('refusals.emptyMessage'),
        }}
        renderItem={refusal => (
          <RowCard
            icon="alert-circle-outline"
            tone="danger"
            title={refusal.provisionalNumber ?? t('refusals.noNumber')}
            subtitle={formatSubtitle(refusal)}
            onPress={() => navigation.navigate('RefusalDetail', { refusal })}
          />
        )}
      />
    </Screen>
  );
}
