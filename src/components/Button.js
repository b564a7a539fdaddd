import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {'solid' | 'outline' | 'text'} [props.variant]
 * @param {'primary' | 'danger'} [props.tone]
 * @param {boolean} [props.isCompact] Uses a smaller label, for a button inside a card.
 * @param {boolean} [props.isLoading] Shows a spinner and disables the button.
 */
export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const contentColor = variant === 'solid' ? 'onPrimary' : tone;
  const variantStyles = {
    solid: { backgroundColor: colors[tone] },
    outline: [styles.outline, { borderColor: colors[tone] }],
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      disabled={disabled}
      style={[styles.button, variantStyles[variant], style]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      )}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'cardTitle'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  outline: { borderWidth: 1 },
  text: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  label: { flexShrink: 1 },
});
