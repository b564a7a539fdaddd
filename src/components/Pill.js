import { StyleSheet, View } from 'react-native';
import { radius, spacing, useToneColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status, as a solid icon and words on a pale fill. */
export function Pill({ label, icon, tone = 'neutral', style }) {
  const { fill } = useToneColors(tone);
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="pill" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays pills out in rows that wrap. */
export function PillRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
