import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showToast, useSaveFailure } from '../../components';
import { getFormValues } from '../../domain/documentContent';
import { omitBlankValues } from '../../domain/validation';
import { useActions } from '../../hooks/useActions';
import { useDraft } from '../../hooks/useDraft';
import { useFormDraft } from '../draft/useFormDraft';

/**
 * Returns the DraftFormScreen props of a record that is appended to a case. It reopens the draft
 * named by the route's `draftId`.
 *
 * @param {object} options
 * @param {'visit' | 'deliveryAttempt' | 'site'} options.type
 * @param {string} [options.propertyId] Absent for a site, which is its own property.
 * @param {(input: object) => Promise<object>} options.commit Queues the record; `input` has its `id`.
 * @param {(record: object) => void} [options.onCommitted] The default goes back.
 */
export function useCaseForm({
  type,
  propertyId,
  defaultValues,
  commit,
  successMessage,
  onCommitted,
}) {
  const navigation = useNavigation();
  const actions = useActions();
  const [draft] = useState(useDraft(useRoute().params?.draftId));
  const form = useForm({
    defaultValues: {
      ...defaultValues,
      photos: [],
      ...(draft && getFormValues(draft)),
    },
  });
  const showSaveFailure = useSaveFailure(form);
  const formDraft = useFormDraft({ form, draft, type, propertyId });

  async function commitRecord(values) {
    let record;
    try {
      record = await commit({ id: formDraft.id, ...omitBlankValues(values) });
    } catch (error) {
      await showSaveFailure(error);
      return;
    }
    // The record is committed. If its draft cannot be removed now, the next start removes it.
    await actions.deleteDraft(formDraft.id).catch(() => {});
    showToast(successMessage);
    formDraft.allowLeaving();
    if (onCommitted) {
      onCommitted(record);
    } else {
      navigation.goBack();
    }
  }

  return { form, formDraft, onSubmit: commitRecord };
}
