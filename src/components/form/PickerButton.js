import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useInputStyles } from './useInputStyles';

/** Looks like an input, shows the chosen `text`, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  isInvalid = false,
  onPress,
  style,
}) {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}, ${text || placeholder}`}
      onPress={onPress}
      style={[inputStyles.box, isInvalid && inputStyles.invalid, style]}
    >
      <AppText color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
