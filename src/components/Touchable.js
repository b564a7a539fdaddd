import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and with pressed and disabled feedback. `isBusy` disables it without dimming it. */
export function Touchable({
  role = 'button',
  disabled,
  isBusy,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
