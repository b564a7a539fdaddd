import { SegmentedControl } from '../SegmentedControl';
import { FieldCard } from './FieldCard';
import { useChoiceField } from './useChoiceField';

/** One of two or three `{value, label, tone}` options. */
export function SegmentedField({ options, children, ...props }) {
  const { value, onChange, error } = useChoiceField(props);
  return (
    <FieldCard error={error} {...props}>
      <SegmentedControl
        label={props.label}
        options={options}
        value={value}
        onChange={onChange}
      />
      {children}
    </FieldCard>
  );
}
