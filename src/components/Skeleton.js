import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../theme';
import { Card } from './Card';

/** Grey cards in place of content that is loading. */
export function Skeleton({ rowCount = 5, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: spacing.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: {
    width: 56,
    height: 56,
    borderRadius: radius.input,
    backgroundColor: colors.neutralFill,
  },
  lines: { flex: 1, gap: spacing.md },
  line: {
    width: '45%',
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.neutralFill,
  },
  longLine: { width: '75%' },
}));
