import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FieldCard,
  IconButton,
  SegmentedControl,
  TextField,
  useField,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { spacing } from '../../theme';

const ITEM_CONSTRAINTS = constraints.ChecklistItem;

/** One standard, with pass or fail and a note. Without `onRemove` it cannot be removed. */
export function ChecklistItemCard({ index, onRemove }) {
  const { t } = useTranslation('compliance');
  const name = `items.${index}`;
  const { label, note, isAdded } = useWatch({ name });
  const result = useField({
    name: `${name}.pass`,
    constraint: ITEM_CONSTRAINTS.pass,
    requiredMessage: t('resultRequired'),
  });
  const [isNoteOpen, setIsNoteOpen] = useState(note !== '');
  const isNoteVisible = isNoteOpen || note !== '' || result.value === false;
  const number = index + 1;
  const title = isAdded ? t('addedItem', { number }) : `${number}. ${label}`;

  return (
    <FieldCard label={title} error={result.error}>
      {isAdded && (
        <TextField
          name={`${name}.label`}
          label={t('itemLabel', { number })}
          placeholder={t('itemLabelPlaceholder')}
          constraint={ITEM_CONSTRAINTS.label}
          requiredMessage={t('itemLabelRequired')}
          isNested
          isLabelHidden
        />
      )}
      <View style={styles.controls}>
        <View style={styles.result}>
          <SegmentedControl
            label={title}
            options={[
              { value: true, label: t('pass'), tone: 'success' },
              { value: false, label: t('fail'), tone: 'danger' },
            ]}
            value={result.value}
            onChange={result.onChange}
          />
        </View>
        {!isNoteVisible && (
          <IconButton
            icon="chatbox-ellipses-outline"
            label={t('addNote', { number })}
            onPress={() => setIsNoteOpen(true)}
          />
        )}
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('removeItem', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      {isNoteVisible && (
        <TextField
          name={`${name}.note`}
          label={t('note', { number })}
          placeholder={t('notePlaceholder')}
          constraint={ITEM_CONSTRAINTS.note}
          multiline
          isNested
          isLabelHidden
        />
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  result: { flex: 1 },
});
