import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';

/** Each action is `{value, label}` and Button props. The first is the main one. */
export function MessageContent({
  icon,
  tone,
  title,
  message,
  actions,
  onSelect,
}) {
  return (
    <>
      <View style={styles.message}>
        <IconCircle icon={icon} tone={tone} size={72} />
        <AppText role="heading" variant="pageTitle" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {actions.filter(Boolean).map(({ value, ...buttonProps }, index) => (
        <Button
          key={buttonProps.label}
          variant={index === 0 ? 'solid' : 'outline'}
          onPress={() => onSelect(value)}
          {...buttonProps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
});
