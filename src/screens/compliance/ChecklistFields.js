import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, useSheets } from '../../components';
import { createChecklistItem, hasChecklistInput } from '../../domain/checklist';
import constraints from '../../domain/constraints.gen.json';
import { ChecklistItemCard } from './ChecklistItemCard';
import { ChecklistSummary } from './ChecklistSummary';

const { minItems, maxItems } = constraints.ComplianceInput.items;

export function ChecklistFields() {
  const { t } = useTranslation('compliance');
  const form = useFormContext();
  const sheets = useSheets();
  const { fields, append, remove, replace } = useFieldArray({ name: 'items' });

  async function removeItem(index) {
    const item = form.getValues(`items.${index}`);
    const isBlank = item.isAdded && !hasChecklistInput([item]);
    const confirmRemoval = () =>
      sheets.confirm({
        icon: 'trash-outline',
        title: t('removeTitle'),
        message: item.label,
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      });
    if (isBlank || (await confirmRemoval())) {
      remove(index);
    }
  }

  return (
    <>
      <ChecklistSummary onReplaceItems={replace} />
      {fields.map((field, index) => (
        <ChecklistItemCard
          key={field.id}
          index={index}
          onRemove={
            fields.length > minItems ? () => removeItem(index) : undefined
          }
        />
      ))}
      {fields.length < maxItems && (
        <Button
          variant="outline"
          icon="add"
          label={t('addItem')}
          onPress={() => append(createChecklistItem(), { shouldFocus: false })}
        />
      )}
    </>
  );
}
