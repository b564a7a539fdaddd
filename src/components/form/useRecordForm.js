import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { omitBlankValues } from '../../domain/validation';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSheets } from '../sheets/useSheets';
import { showToast } from '../Toast';
import { useSaveFailure } from './useSaveFailure';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * The form of a record that is saved online and carries a revision. When another
 * supervisor changes the record, the fields that were not edited here follow.
 * @param {object} options
 * @param {object} options.values The record's current values.
 * @param {(fields: object) => Promise<object>} options.save Resolves to the saved record.
 * @param {(record: object) => string} options.getSavedMessage
 * @param {(record: object) => void} [options.onSaved] The default goes back.
 */
export function useRecordForm({
  values,
  save,
  getSavedMessage,
  fieldMessages,
  onSaved,
}) {
  const { t } = useTranslation();
  const sheets = useSheets();
  const navigation = useNavigation();
  const { syncNow } = useSyncStatus();
  const form = useForm({ values, resetOptions: { keepDirtyValues: true } });
  const { dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(
    Object.keys(dirtyFields).length > 0,
  );
  const showSaveFailure = useSaveFailure(form, fieldMessages);

  async function showConflict() {
    await syncNow();
    await sheets.showFailure({
      icon: 'people-outline',
      title: t('form.conflict.title'),
      message: t('form.conflict.message'),
    });
  }

  async function onSubmit(formValues) {
    let record;
    try {
      record = await save(omitBlankValues(formValues));
    } catch (error) {
      await (error.code === 'stale_revision'
        ? showConflict()
        : showSaveFailure(error));
      return;
    }
    showToast(getSavedMessage(record));
    allowLeaving();
    if (onSaved) {
      onSaved(record);
    } else {
      navigation.goBack();
    }
  }

  return { form, onSubmit };
}
