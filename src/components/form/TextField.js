import { FieldCard } from './FieldCard';
import { Input } from './Input';
import { useField } from './useField';

/**
 * Like every field, it takes the options of `useField` and the props of
 * FieldCard. `inputProps` go to the TextInput; `children` follow it.
 */
export function TextField({
  placeholder,
  multiline,
  inputProps,
  children,
  ...props
}) {
  const { value, onChange, onBlur, error, isRequired } = useField(props);
  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <Input
        label={props.label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholder={placeholder}
        multiline={multiline}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {children}
    </FieldCard>
  );
}
