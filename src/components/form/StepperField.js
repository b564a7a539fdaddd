import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { FieldCard } from './FieldCard';
import { NumberInput } from './NumberInput';
import { useField } from './useField';
import { useInputStyles } from './useInputStyles';

/** A whole number that is typed or stepped. `getUnit(value)` returns the text after it. */
export function StepperField({ step = 1, getUnit, children, ...props }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { value, onChange, onBlur, error, isRequired, constraint } = useField({
    ...props,
    constraint: { isInteger: true, ...props.constraint },
  });
  const { label } = props;
  const { minimum, maximum } = constraint;

  function addToValue(increment) {
    const sum = Math.round(value || 0) + increment;
    onChange(Math.min(maximum, Math.max(minimum, sum)));
  }

  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <View
        style={[inputStyles.box, styles.stepper, error && inputStyles.invalid]}
      >
        <IconButton
          icon="remove"
          label={t('form.decrease', { label })}
          disabled={value <= minimum}
          onPress={() => addToValue(-step)}
        />
        <NumberInput
          label={label}
          value={value}
          onChange={onChange}
          onBlur={onBlur}
          unit={getUnit?.(value || 0)}
          keyboardType="number-pad"
          selectTextOnFocus
          isInvalid={Boolean(error)}
          style={styles.box}
          inputStyle={styles.number}
        />
        <IconButton
          icon="add"
          label={t('form.increase', { label })}
          disabled={value >= maximum}
          onPress={() => addToValue(step)}
        />
      </View>
      {children}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', paddingHorizontal: 0 },
  box: {
    gap: spacing.xs,
    width: 120,
    paddingLeft: 0,
    paddingRight: spacing.xl,
  },
  number: { textAlign: 'right', fontWeight: '700' },
});
