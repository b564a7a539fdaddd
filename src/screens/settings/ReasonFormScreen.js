import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, OnlineOnlyBanner, TextField } from '../../components';
import { createId } from '../../domain/id';
import { NO_PERMIT_REASON } from '../../domain/summonsDefaults';
import { RemoveButton } from './RemoveButton';
import { upsertItem } from './settingsLists';
import { useSettingsForm } from './useSettingsForm';

/** Edits `route.params.reason`, or adds a reason without it. */
export function ReasonFormScreen({ route }) {
  const reason = route.params?.reason;
  const { t } = useTranslation('settings');
  const [code] = useState(() => reason?.code ?? createId());
  const isEdited = candidate => candidate.code === code;
  const { formScreenProps, saveChange } = useSettingsForm({
    getDefaultValues: () => ({
      label: reason?.label ?? '',
      legalReference: reason?.legalReference ?? '',
    }),
    applyValues: ({ reasons }, { label, legalReference }) => ({
      reasons: upsertItem(
        reasons,
        { code, label: label.trim(), legalReference: legalReference.trim() },
        isEdited,
      ),
    }),
  });

  const removeReason = () =>
    saveChange(({ reasons }) => ({
      reasons: reasons.filter(candidate => !isEdited(candidate)),
    }));

  return (
    <FormScreen
      schema="Reason"
      title={t(reason ? 'reasons.edit' : 'reasons.add')}
      {...formScreenProps}
    >
      <OnlineOnlyBanner />
      <TextField
        name="label"
        icon="list-outline"
        label={t('reasons.label')}
        hint={t('documentLanguageHint')}
        requiredMessage={t('reasons.labelRequired')}
      />
      <TextField
        name="legalReference"
        icon="book-outline"
        label={t('reasons.legalReference')}
        hint={t('reasons.legalReferenceHint')}
      />
      {reason && code !== NO_PERMIT_REASON && (
        <RemoveButton name={reason.label} onRemove={removeReason} />
      )}
    </FormScreen>
  );
}
