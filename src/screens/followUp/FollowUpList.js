import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPE_ICONS, List, Pill, RowCard } from '../../components';
import { getDisplayNumber, isSummons } from '../../domain/documentTypes';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useFollowUpsQuery } from '../../store/localQueries';
import { FOLLOW_UP_APPEARANCES } from '../caseHistory/caseAppearances';
import { RecordStatusPill } from '../caseHistory/RecordStatusPill';
import { useTimeLeftFormatter } from './useTimeLeftFormatter';

function DeadlinePill({ summons }) {
  const formatTimeLeft = useTimeLeftFormatter();
  return (
    <Pill
      label={formatTimeLeft(summons.currentDueOn)}
      {...FOLLOW_UP_APPEARANCES[summons.followUpStatus]}
    />
  );
}

function FollowUpCard({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDeadline = isSummons(document.type);
  return (
    <RowCard
      icon={DOCUMENT_TYPE_ICONS[document.type]}
      tone={document.followUpStatus === 'open' ? 'primary' : 'warning'}
      title={document.snapshot.address}
      subtitle={`${t(`documentTypes.${document.type}`)}\n${getDisplayNumber(document)}`}
      accessory={
        hasDeadline ? (
          <DeadlinePill summons={document} />
        ) : (
          <RecordStatusPill record={document} />
        )
      }
      onPress={() =>
        navigation.navigate('DocumentPreview', {
          documentId: document.id,
          initialTab: hasDeadline ? 'followUp' : 'details',
        })
      }
    />
  );
}

/** The officer's reports to correct, then their open summonses by due date. Props go to List. */
export function FollowUpList(listProps) {
  const { t } = useTranslation('case');
  const { syncNow } = useSyncStatus();
  const { data, error, refetch } = useFollowUpsQuery();
  return (
    <List
      items={data}
      error={error}
      onRefresh={() => Promise.all([refetch(), syncNow()])}
      renderItem={document => <FollowUpCard document={document} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('followUp.emptyTitle'),
        message: t('followUp.emptyMessage'),
      }}
      {...listProps}
    />
  );
}
