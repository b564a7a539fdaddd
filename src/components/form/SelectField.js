import { useTranslation } from 'react-i18next';
import { useSheets } from '../sheets/useSheets';
import { FieldCard } from './FieldCard';
import { PickerButton } from './PickerButton';
import { useChoiceField } from './useChoiceField';

/** One of many `{value, label, description}` options, chosen in a sheet. */
export function SelectField({ options, placeholder, children, ...props }) {
  const { t } = useTranslation();
  const sheets = useSheets();
  const { value, onChange, error, isRequired } = useChoiceField(props);

  async function chooseOption() {
    const chosenValue = await sheets.choose({
      title: props.label,
      options,
      value,
    });
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  }

  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <PickerButton
        label={props.label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? t('form.choose')}
        isInvalid={Boolean(error)}
        onPress={chooseOption}
      />
      {children}
    </FieldCard>
  );
}
