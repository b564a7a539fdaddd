import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** Names the group of cards that follows it. */
export function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="secondaryStrong"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
