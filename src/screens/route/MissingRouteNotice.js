import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Banner } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePosition } from '../../hooks/usePosition';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { spacing, TOUCH_TARGET_SIZE, useColors } from '../../theme';
import { useEnableLocation } from '../home/useEnableLocation';

/** Says why the Route screen has no path yet, and what the officer can do. */
export function MissingRouteNotice({ error, onRetry }) {
  const { t } = useTranslation('route');
  const colors = useColors();
  const isOnline = useIsOnline();
  const { position, permission } = usePosition();
  const enableLocation = useEnableLocation();
  const getProblemMessage = useProblemMessage();

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('common:onlineOnly.title')}
        message={t('notice.offlineMessage')}
      />
    );
  }
  if (permission && permission !== 'granted') {
    return (
      <Banner
        icon="location"
        title={t('notice.locationTitle')}
        message={t('notice.locationMessage')}
        onPress={enableLocation}
      />
    );
  }
  if (error) {
    const canRetry = error.status !== 422 && error.code !== 'map_not_imported';
    return (
      <Banner
        tone="warning"
        icon="warning"
        title={t('notice.failedTitle')}
        message={`${getProblemMessage(error)} ${t(
          canRetry ? 'notice.tapToRetry' : 'notice.useNavigationApp',
        )}`}
        onPress={canRetry ? onRetry : undefined}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="textSecondary" aria-live="polite" style={styles.text}>
        {t(position ? 'notice.routing' : 'home:location.waitingTitle')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: { flex: 1 },
});
