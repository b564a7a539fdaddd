import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A row of `{label, text, color?}` figures, which wraps when they do not fit. */
export function FigureTiles({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, text, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${text}`}
          style={styles.tile}
        >
          <AppText variant="figure" color={color}>
            {text}
          </AppText>
          <AppText variant="secondary">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%', gap: 0 },
});
