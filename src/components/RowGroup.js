import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles, spacing } from '../theme';

/**
 * Separates the rows at the end of a Card with hairlines.
 * `isFirst` is for a group with nothing above it in its card.
 */
export function RowGroup({ isFirst = false, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, isFirst && styles.firstGroup]}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={(index > 0 || !isFirst) && styles.separator}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { marginBottom: -spacing.sm },
  firstGroup: { marginTop: -spacing.sm },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
