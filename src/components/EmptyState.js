import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

/** `action` holds the props of an optional Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <AppText
        role="heading"
        variant="header"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
  },
  title: { marginTop: spacing.md },
  action: { marginTop: spacing.lg, minWidth: 160 },
});
