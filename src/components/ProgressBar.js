import { View } from 'react-native';
import { makeStyles, radius, useColors } from '../theme';

/** `fraction` is between 0 and 1. `label` is the accessible name. */
export function ProgressBar({ fraction, label, tone = 'primary', style }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.neutralFill,
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
