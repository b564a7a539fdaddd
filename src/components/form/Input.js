import { StyleSheet, TextInput, View } from 'react-native';
import { removeInvalidCharacters } from '../../domain/text';
import { spacing, TOUCH_TARGET_SIZE, typography, useColors } from '../../theme';
import { AppText } from '../AppText';
import { useInputStyles } from './useInputStyles';

/** A text input outside react-hook-form. `label` is its accessible name. */
export function Input({
  label,
  unit,
  isInvalid = false,
  multiline,
  onChangeText,
  style,
  inputStyle,
  ...inputProps
}) {
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View style={[inputStyles.box, isInvalid && inputStyles.invalid, style]}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.textSecondary}
        onChangeText={text => onChangeText(removeInvalidCharacters(text))}
        style={[
          styles.input,
          multiline && styles.multiline,
          { color: colors.text },
          inputStyle,
        ]}
        {...inputProps}
      />
      {unit && <AppText color="textSecondary">{unit}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
});
