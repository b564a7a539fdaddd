import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { radius, spacing, useToneColors } from '../../theme';

export function getStopTone(stop) {
  if (stop.isDone) {
    return 'success';
  }
  return stop.isUnreachable ? 'warning' : 'primary';
}

export function StopRow({ stop, number, isNext, onPress, onToggleDone }) {
  const { t } = useTranslation('route');
  const { formatDistance, formatDuration } = useFormatters();
  const tone = getStopTone(stop);
  const { fill } = useToneColors(tone);
  const { property, leg, isUnreachable, isDone = false } = stop;
  const drive = leg
    ? joinDetails(
        formatDuration(leg.durationSeconds),
        formatDistance(leg.distanceMeters),
      )
    : t(isUnreachable ? 'plan.unreachable' : 'plan.start');

  return (
    <View style={styles.row}>
      <ListRow
        leading={
          <View style={[styles.number, { backgroundColor: fill }]}>
            <AppText variant="bodyStrong" color={tone}>
              {number}
            </AppText>
          </View>
        }
        title={property.address}
        subtitle={joinDetails(
          isNext && t('plan.next'),
          isDone ? t('plan.done') : drive,
        )}
        hasChevron={false}
        onPress={onPress}
        style={styles.details}
      />
      <IconButton
        role="checkbox"
        aria-checked={isDone}
        label={t('plan.markDone', { address: property.address })}
        icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        color={isDone ? 'success' : 'textSecondary'}
        size={28}
        onPress={onToggleDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});
