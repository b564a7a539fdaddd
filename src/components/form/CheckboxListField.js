import { View } from 'react-native';
import { OptionRow } from '../OptionRow';
import { FieldCard } from './FieldCard';
import { useField } from './useField';

/** Its value is an array of the checked `{value, label, description}` options' values. */
export function CheckboxListField({ options, children, ...props }) {
  const { value, onChange, error, isRequired } = useField(props);
  const checkedValues = value ?? [];

  function toggleOption(option) {
    onChange(
      checkedValues.includes(option.value)
        ? checkedValues.filter(checkedValue => checkedValue !== option.value)
        : [...checkedValues, option.value],
    );
  }

  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <View>
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isChecked={checkedValues.includes(option.value)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
      {children}
    </FieldCard>
  );
}
