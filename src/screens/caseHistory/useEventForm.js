import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  showToast,
  useSaveFailure,
  useUnsavedChangesGuard,
} from '../../components';
import { createId } from '../../domain/id';
import { omitBlankValues } from '../../domain/validation';

/**
 * Returns the FormScreen props of a short case event, which has no draft.
 * `commit(input)` queues the event; `input` has its `id`.
 */
export function useEventForm({ defaultValues, commit, successMessage }) {
  const navigation = useNavigation();
  const [id] = useState(createId);
  const form = useForm({ defaultValues });
  const showSaveFailure = useSaveFailure(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  async function commitEvent(values) {
    try {
      await commit({ id, ...omitBlankValues(values) });
    } catch (error) {
      await showSaveFailure(error);
      return;
    }
    showToast(successMessage);
    allowLeaving();
    navigation.goBack();
  }

  return { form, onSubmit: commitEvent };
}
