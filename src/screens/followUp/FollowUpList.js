import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPE_ICONS, List, Pill } from '../../components';
import { RowCard } from '../../components/RowCard';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useFollowUpsQuery } from '../../store/localQueries';
import { FOLLOW_UP_APPEARANCES } from '../caseHistory/caseAppearances';
import { useTimeLeftFormatter } from './useTimeLeftFormatter';

function FollowUpCard({ summons }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeLeft = useTimeLeftFormatter();
  const appearance = FOLLOW_UP_APPEARANCES[summons.followUpStatus];
  return (
    <RowCard
      icon={DOCUMENT_TYPE_ICONS[summons.type]}
      tone={appearance.tone}
      title={summons.snapshot.address}
      subtitle={`${t(`documentTypes.${summons.type}`)}\n${getDisplayNumber(summons)}`}
      accessory={
        <Pill label={formatTimeLeft(summons.currentDueOn)} {...appearance} />
      }
      onPress={() =>
        navigation.navigate('DocumentPreview', {
          documentId: summons.id,
          initialTab: 'followUp',
        })
      }
    />
  );
}

/** The officer's open summonses, by due date. Props go to List. */
export function FollowUpList(listProps) {
  const { t } = useTranslation('case');
  const { syncNow } = useSyncStatus();
  const { data, error, refetch } = useFollowUpsQuery();
  return (
    <List
      items={data}
      error={error}
      onRefresh={() => Promise.all([refetch(), syncNow()])}
      renderItem={summons => <FollowUpCard summons={summons} />}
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
