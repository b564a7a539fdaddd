import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function DriveFigures({ durationSeconds, distanceMeters }) {
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <View style={styles.row}>
      <AppText variant="figure">{formatDuration(durationSeconds)}</AppText>
      <AppText variant="cardTitle" color="textSecondary">
        {formatDistance(distanceMeters)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
