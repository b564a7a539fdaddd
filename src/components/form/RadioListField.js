import { View } from 'react-native';
import { OptionRow } from '../OptionRow';
import { FieldCard } from './FieldCard';
import { useChoiceField } from './useChoiceField';

/** One of a few `{value, label, description}` options, all visible. */
export function RadioListField({ options, children, ...props }) {
  const { value, onChange, error, isRequired } = useChoiceField(props);
  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <View role="radiogroup" aria-label={props.label}>
        {options.map(option => (
          <OptionRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </FieldCard>
  );
}
