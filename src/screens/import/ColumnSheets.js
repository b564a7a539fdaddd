import { useTranslation } from 'react-i18next';
import { AppText, OptionList, Sheet } from '../../components';
import { joinDetails } from '../../i18n/joinDetails';

function createColumnOption(t, { name, samples }) {
  return {
    value: name,
    label: name,
    description: joinDetails(...samples) || t('columns.emptyColumn'),
  };
}

/** Picks several columns, which are joined in the order of the taps. */
export function JoinedColumnsSheet({
  title,
  columns,
  names,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('import');

  function createNumberedOption(column) {
    const option = createColumnOption(t, column);
    const position = names.indexOf(column.name) + 1;
    return position > 0 && names.length > 1
      ? { ...option, label: `${position}. ${column.name}` }
      : option;
  }

  function toggleColumn(name) {
    onChange(
      names.includes(name)
        ? names.filter(current => current !== name)
        : [...names, name],
    );
  }

  return (
    <Sheet title={title} hasDoneButton onClose={onClose}>
      {() => (
        <>
          <AppText variant="secondary">{t('columns.joinHint')}</AppText>
          <OptionList
            role="checkbox"
            label={title}
            options={columns.map(createNumberedOption)}
            isChecked={name => names.includes(name)}
            onPress={toggleColumn}
          />
        </>
      )}
    </Sheet>
  );
}

/** Picks one column, or none. */
export function SingleColumnSheet({
  title,
  columns,
  names,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('import');
  const options = [
    { value: null, label: t('columns.notImported') },
    ...columns.map(column => createColumnOption(t, column)),
  ];

  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <OptionList
          role="radio"
          label={title}
          options={options}
          isChecked={name => name === (names[0] ?? null)}
          onPress={name => {
            onChange(name === null ? [] : [name]);
            close();
          }}
        />
      )}
    </Sheet>
  );
}
