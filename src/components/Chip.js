import { ScrollView, View } from 'react-native';
import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A filter. `isCountUrgent` shows `count` in red; `hasMenu` adds a chevron. */
export function Chip({
  label,
  icon,
  count,
  isCountUrgent = false,
  isSelected = false,
  hasMenu = false,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={16} color={isSelected ? color : 'primary'} />
        )}
        <AppText variant="secondaryStrong" color={color}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="secondaryStrong"
            color={isCountUrgent && !isSelected ? 'danger' : color}
          >
            {count}
          </AppText>
        )}
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ style, children }) {
  const styles = useStyles();
  return (
    <View style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 6 },
}));
