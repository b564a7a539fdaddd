import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { joinDetails } from '../../i18n/joinDetails';
import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';

const ICONS = {
  synced: 'cloud-done',
  syncing: 'sync',
  waiting: 'time',
  offline: 'cloud-offline',
  failed: 'alert-circle',
};

export function SyncBadge() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { state, failedCount, unsentCount } = useSyncStatus();
  const hasFailed = state === 'failed';
  const color = hasFailed ? 'danger' : 'onHeader';
  const text = joinDetails(
    t(`sync.${state}`),
    hasFailed ? failedCount : unsentCount,
  );
  return (
    <Touchable
      testID="sync-badge"
      aria-label={t('sync.label', { status: text })}
      onPress={() => navigation.navigate('Outbox', { tab: 'outbox' })}
      style={styles.target}
    >
      <View style={[styles.badge, hasFailed && styles.failedBadge]}>
        <Icon name={ICONS[state]} size={16} color={color} />
        <AppText
          variant="secondaryStrong"
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
  failedBadge: { backgroundColor: colors.dangerFill },
}));
