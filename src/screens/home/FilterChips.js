import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  useAssignedPropertiesQuery,
  useFollowUpsQuery,
} from '../../store/localQueries';

export function FilterChips({ filter, onChange }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { draftCount } = useSyncStatus();
  const { data: assignedProperties } = useAssignedPropertiesQuery();
  const { data: followUps = [] } = useFollowUpsQuery();
  const getFilterProps = name => ({
    label: t(`filters.${name}`),
    isSelected: name === filter,
    onPress: () => onChange(name),
  });
  return (
    <ChipRow>
      <Chip
        {...getFilterProps('assigned')}
        count={assignedProperties?.length || undefined}
      />
      <Chip {...getFilterProps('nearby')} />
      <Chip
        {...getFilterProps('followUps')}
        count={followUps.length || undefined}
        isCountUrgent={followUps.some(
          ({ followUpStatus }) => followUpStatus === 'overdue',
        )}
      />
      <Chip
        label={t('filters.drafts')}
        count={draftCount || undefined}
        onPress={() => navigation.navigate('Outbox', { tab: 'drafts' })}
      />
    </ChipRow>
  );
}
