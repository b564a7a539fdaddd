import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, OptionRow, Sheet } from '../../components';
import { spacing } from '../../theme';

/** Picks one column, or with `isJoinable` several, which are joined in the order of the taps. */
export function ColumnSheet({
  title,
  columns,
  names,
  isJoinable,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('import');
  const describeColumn = ({ samples }) =>
    samples.join(' · ') || t('columns.emptyColumn');

  function renderCheckboxes(close) {
    return (
      <>
        <View style={styles.heading}>
          <AppText variant="secondary" style={styles.hint}>
            {t('columns.joinHint')}
          </AppText>
          <Button
            isCompact
            style={styles.button}
            label={t('common:actions.done')}
            onPress={() => close()}
          />
        </View>
        <View>
          {columns.map(column => {
            const position = names.indexOf(column.name) + 1;
            const isNumbered = position > 0 && names.length > 1;
            return (
              <OptionRow
                key={column.name}
                label={isNumbered ? `${position}. ${column.name}` : column.name}
                description={describeColumn(column)}
                isChecked={position > 0}
                onPress={() =>
                  onChange(
                    position > 0
                      ? names.filter(name => name !== column.name)
                      : [...names, column.name],
                  )
                }
              />
            );
          })}
        </View>
      </>
    );
  }

  function renderRadioButtons(close) {
    function chooseNames(chosenNames) {
      onChange(chosenNames);
      close();
    }
    return (
      <View role="radiogroup" aria-label={title}>
        <OptionRow
          role="radio"
          label={t('columns.notImported')}
          isChecked={names.length === 0}
          onPress={() => chooseNames([])}
        />
        {columns.map(column => (
          <OptionRow
            key={column.name}
            role="radio"
            label={column.name}
            description={describeColumn(column)}
            isChecked={names.includes(column.name)}
            onPress={() => chooseNames([column.name])}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isJoinable ? renderCheckboxes : renderRadioButtons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
  button: { minWidth: 96 },
});
