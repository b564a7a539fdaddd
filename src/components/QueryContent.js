import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Renders `children(data)` once an RTK Query result has data, and a skeleton or an error before. */
export function QueryContent({ query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton rowCount={3} style={styles.skeleton} />;
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.md } });
