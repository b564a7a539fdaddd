import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  showToast,
  useSaveFailure,
  useSheets,
  useUnsavedChangesGuard,
} from '../../components';
import { fetchSettings } from '../../api/settings';
import { useSettings } from '../../hooks/useSettings';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useUpdateSettingsMutation } from '../../store/registerMutations';

/**
 * The state of a form that edits one section of the settings.
 *
 * @param {object} options
 * @param {(settings: object) => object} options.getDefaultValues
 * @param {(settings: object, values: object) => object} options.applyValues Returns the changed members.
 * @param {string} [options.sampleType] The document type of the sample PDF.
 * @returns `formScreenProps` for the FormScreen, the `settings` that the form opened with, and
 *   `saveChange(getChangedMembers)` for a change that is not a submission.
 */
export function useSettingsForm({ getDefaultValues, applyValues, sampleType }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const sheets = useSheets();
  const { client } = useWorkspace();
  const [settings] = useState(useSettings());
  const [updateSettings] = useUpdateSettingsMutation();
  const form = useForm({ defaultValues: getDefaultValues(settings) });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const showSaveFailure = useSaveFailure(form);

  /** Resolves to false if another revision was saved meanwhile and the supervisor keeps it. */
  async function submitChange(base, getChangedMembers) {
    const { error } = await updateSettings({
      ...base,
      ...getChangedMembers(base),
    });
    if (!error) {
      return true;
    }
    if (error.code !== 'stale_revision') {
      throw error;
    }
    const isConfirmed = await sheets.confirm({
      icon: 'git-compare-outline',
      title: t('conflict.title'),
      message: t('conflict.message'),
      confirmLabel: t('conflict.confirm'),
    });
    return (
      isConfirmed &&
      submitChange(await fetchSettings(client), getChangedMembers)
    );
  }

  async function saveChange(getChangedMembers) {
    try {
      if (await submitChange(settings, getChangedMembers)) {
        showToast(t('saved'));
        allowLeaving();
        navigation.goBack();
      }
    } catch (error) {
      await showSaveFailure(error);
    }
  }

  const sampleAction = {
    icon: 'eye-outline',
    label: t('sample.open'),
    onPress: form.handleSubmit(values =>
      navigation.navigate('SettingsSample', {
        type: sampleType,
        settings: { ...settings, ...applyValues(settings, values) },
      }),
    ),
  };

  return {
    settings,
    saveChange,
    formScreenProps: {
      form,
      actions: sampleType ? [sampleAction] : [],
      onSubmit: values => saveChange(base => applyValues(base, values)),
    },
  };
}
