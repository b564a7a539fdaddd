import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldCard, PickerButton, useField } from '../../components';
import { spacing } from '../../theme';
import { JoinedColumnsSheet, SingleColumnSheet } from './ColumnSheets';
import { listMissingFields } from './importFields';

/** Its value lists the names of the columns that make up one field. */
export function ColumnField({ name, isJoinable = false, columns }) {
  const { t } = useTranslation('import');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    value: names = [],
    onChange,
    error,
  } = useField({
    name,
    validate: (value, values) =>
      listMissingFields(values).includes(name)
        ? t(`columns.missing.${name}`)
        : undefined,
  });
  const label = t(`fields.${name}`);
  const ColumnSheet = isJoinable ? JoinedColumnsSheet : SingleColumnSheet;
  const example = names
    .map(columnName => columns.find(column => column.name === columnName))
    .map(column => column.firstValue)
    .filter(Boolean)
    .join(' ');

  return (
    <FieldCard
      isNested
      label={label}
      isRequired={name === 'parcelRef'}
      hint={example && t('columns.example', { example })}
      error={error}
      style={styles.field}
    >
      <PickerButton
        label={label}
        text={names.join(' + ')}
        placeholder={t('columns.notImported')}
        isInvalid={Boolean(error)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ColumnSheet
          title={label}
          columns={columns}
          names={names}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginTop: spacing.sm },
});
