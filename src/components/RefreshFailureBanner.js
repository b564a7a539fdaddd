import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Banner } from './Banner';

/** Sits above content that was loaded earlier and could not be loaded again. */
export function RefreshFailureBanner({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'warning' : 'cloud-offline'}
      message={t(isOnline ? 'refreshFailure.online' : 'refreshFailure.offline')}
      onPress={onRetry && (() => onRetry())}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
