import { Chip } from './Chip';
import { useSheets } from './sheets/useSheets';

/**
 * A chip that opens its `{value, label, description}` options in a sheet.
 * With `allLabel`, the first option clears the filter to undefined.
 */
export function FilterChip({ title, allLabel, options, value, onChange }) {
  const sheets = useSheets();
  const allOptions = allLabel
    ? [{ value: null, label: allLabel }, ...options]
    : options;
  const selectedValue = value ?? null;

  async function chooseValue() {
    const chosenValue = await sheets.choose({
      title,
      options: allOptions,
      value: selectedValue,
    });
    if (chosenValue !== undefined) {
      onChange(chosenValue ?? undefined);
    }
  }

  return (
    <Chip
      hasMenu
      label={allOptions.find(option => option.value === selectedValue)?.label}
      isSelected={selectedValue !== null}
      onPress={chooseValue}
    />
  );
}
