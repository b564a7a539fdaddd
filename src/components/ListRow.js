import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * An icon (or a `leading` element), a title over a subtitle, and an `accessory`
 * that moves under the text when both do not fit on one line.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  accessory,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...viewProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary">{subtitle}</AppText>
          )}
        </View>
        {accessory}
      </View>
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
