import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldCard,
  PickerButton,
  ProgressBar,
  useSheets,
} from '../../components';
import { createChecklist, hasChecklistInput } from '../../domain/checklist';
import { useSettings } from '../../hooks/useSettings';

/** The checklist's template and progress. Choosing another template calls `onReplaceItems(items)`. */
export function ChecklistSummary({ onReplaceItems }) {
  const { t } = useTranslation('compliance');
  const form = useFormContext();
  const sheets = useSheets();
  const { checklistTemplates } = useSettings();
  const [templateName, items] = useWatch({ name: ['templateName', 'items'] });
  const answeredCount = items.filter(item => item.pass !== null).length;
  const progressLabel = t('progress', {
    number: answeredCount,
    total: items.length,
  });

  const confirmReplacement = () =>
    sheets.confirm({
      icon: 'swap-horizontal-outline',
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('replaceConfirm'),
      isDestructive: true,
    });

  async function chooseTemplate() {
    const index = await sheets.choose({
      title: t('template'),
      value: checklistTemplates.findIndex(({ name }) => name === templateName),
      options: checklistTemplates.map((template, value) => ({
        value,
        label: template.name,
        description: t('itemCount', { count: template.items.length }),
      })),
    });
    const template = checklistTemplates[index];
    if (!template || template.name === templateName) {
      return;
    }
    if (!hasChecklistInput(items) || (await confirmReplacement())) {
      form.setValue('templateName', template.name);
      onReplaceItems(createChecklist(template));
    }
  }

  return (
    <FieldCard
      label={t('checklist')}
      icon="checkbox-outline"
      note={progressLabel}
    >
      {checklistTemplates.length > 0 && (
        <PickerButton
          label={t('template')}
          text={templateName}
          placeholder={t('templatePlaceholder')}
          onPress={chooseTemplate}
        />
      )}
      <ProgressBar
        label={progressLabel}
        fraction={answeredCount / items.length}
      />
    </FieldCard>
  );
}
