import { useTranslation } from 'react-i18next';
import { PagedList, Pill, Screen } from '../../components';
import { countDaysBetween } from '../../domain/deadline';
import { useToday } from '../../hooks/useToday';
import { useDocumentPagesInfiniteQuery } from '../../store/listQueries';
import { ServerDocumentCard } from '../review/ServerDocumentCard';

export function OverdueSummonsesScreen() {
  const { t } = useTranslation('overview');
  const today = useToday();
  const query = useDocumentPagesInfiniteQuery({ followUpStatus: 'overdue' });

  function renderSummons(summons) {
    const dayCount = countDaysBetween(summons.currentDueOn, today);
    return (
      <ServerDocumentCard
        document={summons}
        tone="danger"
        accessory={
          <Pill
            tone="danger"
            icon="time"
            label={t('overdue.dayCount', { count: dayCount })}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('attention.overdueSummonses.title')}>
      <PagedList
        query={query}
        renderItem={renderSummons}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('overdue.emptyTitle'),
          message: t('overdue.emptyMessage'),
        }}
      />
    </Screen>
  );
}
