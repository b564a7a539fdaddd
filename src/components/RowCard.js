import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { ListRow } from './ListRow';

/** A card that holds one ListRow, and `children` below it. With `onPress` the whole card is a button. */
export function RowCard({ onPress, children, ...rowProps }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow hasChevron={Boolean(onPress)} {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
