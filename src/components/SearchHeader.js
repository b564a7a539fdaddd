import { View } from 'react-native';
import { makeStyles, spacing } from '../theme';
import { SearchBar } from './SearchBar';

/** A SearchBar that extends the header of a Screen. */
export function SearchHeader(searchBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <SearchBar {...searchBarProps} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
}));
