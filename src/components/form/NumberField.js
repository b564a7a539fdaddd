import { FieldCard } from './FieldCard';
import { NumberInput } from './NumberInput';
import { useField } from './useField';

function getKeyboardType({ minimum, isInteger }) {
  // The numeric keypads of iOS have no minus sign.
  if (minimum < 0) {
    return 'numbers-and-punctuation';
  }
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** Its value is a number, or null when blank. It accepts a decimal comma. */
export function NumberField({
  placeholder,
  unit,
  isInteger = false,
  children,
  ...props
}) {
  const { value, onChange, onBlur, error, isRequired, constraint } = useField({
    ...props,
    constraint: { isInteger, ...props.constraint },
  });
  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <NumberInput
        label={props.label}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        placeholder={placeholder}
        unit={unit}
        keyboardType={getKeyboardType(constraint)}
        isInvalid={Boolean(error)}
      />
      {children}
    </FieldCard>
  );
}
