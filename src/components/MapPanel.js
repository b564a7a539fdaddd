import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, makeStyles, radius, spacing } from '../theme';

/** A panel under a map. Its rounded corners overlap the map above it. */
export function MapPanel({ children, style }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: bottom + spacing.md }, style]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
