import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen, OnlineOnlyBanner, TextField } from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { LinesField } from './LinesField';
import { RemoveButton } from './RemoveButton';
import { splitLines, upsertItem } from './settingsLists';
import { useSettingsForm } from './useSettingsForm';

/** Edits `route.params.template`, or adds a checklist template without it. */
export function ChecklistFormScreen({ route }) {
  const template = route.params?.template;
  const { t } = useTranslation('settings');
  const isEdited = candidate => candidate.name === template?.name;
  const { formScreenProps, settings, saveChange } = useSettingsForm({
    getDefaultValues: () => ({
      name: template?.name ?? '',
      // Blank lines tell an item that wraps from the next one.
      items: template?.items.join('\n\n') ?? '',
    }),
    applyValues: ({ checklistTemplates }, { name, items }) => ({
      checklistTemplates: upsertItem(
        checklistTemplates,
        { name: name.trim(), items: splitLines(items) },
        isEdited,
      ),
    }),
  });

  function validateName(name) {
    const isDuplicate = settings.checklistTemplates.some(
      candidate => !isEdited(candidate) && candidate.name === name.trim(),
    );
    return isDuplicate ? t('checklists.nameDuplicate') : undefined;
  }

  const removeTemplate = () =>
    saveChange(({ checklistTemplates }) => ({
      checklistTemplates: checklistTemplates.filter(
        candidate => !isEdited(candidate),
      ),
    }));

  return (
    <FormScreen
      schema="ChecklistTemplate"
      title={t(template ? 'checklists.edit' : 'checklists.add')}
      {...formScreenProps}
    >
      <OnlineOnlyBanner />
      <TextField
        name="name"
        icon="pricetag-outline"
        label={t('checklists.name')}
        requiredMessage={t('checklists.nameRequired')}
        validate={validateName}
      />
      <LinesField
        name="items"
        icon="list-outline"
        label={t('checklists.items')}
        hint={t('checklists.itemsHint')}
        requiredMessage={t('checklists.itemsRequired')}
        maxLineCount={constraints.ChecklistTemplate.items.maxItems}
        inputProps={{ inputStyle: styles.items }}
      />
      {template && (
        <RemoveButton name={template.name} onRemove={removeTemplate} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ items: { minHeight: 280 } });
