import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Screen } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { DraftList } from './DraftList';
import { OutboxList } from './OutboxList';
import { useFailureSheet } from './useFailureSheet';

export function OutboxScreen({ route }) {
  const { t } = useTranslation('outbox');
  const [tab, setTab] = useState(route.params?.tab ?? 'outbox');
  const { draftCount, unsentCount, failedCount, syncNow } = useSyncStatus();
  const { retryAll } = useActions();
  const reportFailure = useFailureSheet();

  async function retryAllAndSync() {
    await retryAll().catch(reportFailure);
    await syncNow();
  }

  return (
    <Screen
      title={t('title')}
      actions={[
        {
          icon: 'sync-outline',
          label: t('retryAll'),
          onPress: retryAllAndSync,
        },
      ]}
    >
      <ChipRow>
        <Chip
          label={t('tabs.drafts')}
          count={draftCount}
          isSelected={tab === 'drafts'}
          onPress={() => setTab('drafts')}
        />
        <Chip
          label={t('tabs.outbox')}
          count={unsentCount}
          isCountUrgent={failedCount > 0}
          isSelected={tab === 'outbox'}
          onPress={() => setTab('outbox')}
        />
      </ChipRow>
      {tab === 'drafts' ? (
        <DraftList onRefresh={syncNow} />
      ) : (
        <OutboxList onRefresh={syncNow} />
      )}
    </Screen>
  );
}
