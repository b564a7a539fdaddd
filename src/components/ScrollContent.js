import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { useRefreshControl } from './useRefreshControl';

/** The scrolling body of a screen: a padded column of cards. */
export function ScrollContent({ onRefresh, children }) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.md },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
