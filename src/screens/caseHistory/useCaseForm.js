import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  showToast,
  useSaveFailure,
  useUnsavedChangesGuard,
} from '../../components';
import { splitFormValues } from '../../domain/documentContent';
import { createId } from '../../domain/id';
import { omitBlankValues } from '../../domain/validation';
import { useActions } from '../../hooks/useActions';
import { useDraft } from '../../hooks/useDraft';
import { useDraftAutosave } from '../document/useDraftAutosave';

/**
 * The form of a record that is appended to a case. It is kept as a draft from the
 * first edit, and reopens the draft named by the route's `draftId`.
 *
 * @param {object} options
 * @param {'visit' | 'deliveryAttempt' | 'site'} options.draftType
 * @param {string} [options.propertyId] Absent for a site, which is its own property.
 * @param {(input: object) => Promise<object>} options.commit Queues the record; `input` has its `id`.
 * @param {(record: object) => void} [options.onCommitted] The default goes back.
 */
export function useCaseForm({
  draftType,
  propertyId,
  defaultValues,
  commit,
  successMessage,
  onCommitted,
}) {
  const navigation = useNavigation();
  const actions = useActions();
  const [draft] = useState(useDraft(useRoute().params?.draftId));
  const [id] = useState(() => draft?.id ?? createId());
  const form = useForm({
    defaultValues: {
      ...defaultValues,
      ...draft?.values,
      photos: draft?.photos ?? [],
    },
  });
  const showSaveFailure = useSaveFailure(form);
  const { status, saveDraft } = useDraftAutosave({
    form,
    hasDraft: Boolean(draft),
    startsDraft: () => true,
    createDraft: values => ({
      id,
      propertyId: propertyId ?? id,
      type: draftType,
      ...splitFormValues(values),
    }),
  });
  const allowLeaving = useUnsavedChangesGuard(status === 'failed', {
    onSaveDraft: saveDraft,
  });

  async function onSubmit(values) {
    let record;
    try {
      record = await commit({ id, ...omitBlankValues(values) });
    } catch (error) {
      await showSaveFailure(error);
      return;
    }
    // The record is committed. If its draft cannot be removed now, the next start removes it.
    await actions.deleteDraft(id).catch(() => {});
    showToast(successMessage);
    allowLeaving();
    if (onCommitted) {
      onCommitted(record);
    } else {
      navigation.goBack();
    }
  }

  return { form, onSubmit, isSaved: status === 'saved' };
}
