import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE, useToneColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted notice. With `onPress` it is a button and shows a chevron. */
export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const { fill } = useToneColors(tone);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.banner, { backgroundColor: fill }, style]}
      {...viewProps}
    >
      {icon && <Icon name={icon} size={26} color={tone} />}
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        )}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
});
