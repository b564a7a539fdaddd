import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A checkbox or a radio button (`role`), with its label. */
export function OptionRow({
  role = 'checkbox',
  label,
  description,
  isChecked,
  onPress,
  disabled,
}) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="secondary">{description}</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
