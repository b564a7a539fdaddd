import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { spacing } from '../../theme';

/** Says when the phone's copy of the register was last updated. */
export function RegisterFreshness() {
  const { t } = useTranslation('permit');
  const { formatRelativeDateTime } = useFormatters();
  const { clock } = useWorkspace();
  const { lastDownloadedAt, state } = useSyncStatus();
  return (
    <View style={styles.row}>
      <Icon
        name={state === 'offline' ? 'cloud-offline-outline' : 'sync-outline'}
        size={15}
        color="textSecondary"
      />
      <AppText variant="secondary" style={styles.text}>
        {lastDownloadedAt
          ? t('registerUpdated', {
              when: formatRelativeDateTime(lastDownloadedAt, clock.now()),
            })
          : t('registerDownloading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
