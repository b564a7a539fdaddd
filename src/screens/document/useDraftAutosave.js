import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useActions } from '../../hooks/useActions';

/**
 * Saves a form as a draft at every edit, from the first edit for which `startsDraft(values)` is true.
 * `status` is `pristine`, `unsaved`, `saved` or `failed`; `saveDraft()` resolves to whether it saved.
 */
export function useDraftAutosave({ form, hasDraft, createDraft, startsDraft }) {
  const actions = useActions();
  const [status, setStatus] = useState(hasDraft ? 'saved' : 'pristine');
  const [error, setError] = useState(null);
  const isSavingEditsRef = useRef(hasDraft);

  async function saveDraft() {
    isSavingEditsRef.current = true;
    try {
      await actions.saveDraft(createDraft(form.getValues()));
      setStatus('saved');
      return true;
    } catch (saveError) {
      setError(saveError);
      setStatus('failed');
      return false;
    }
  }

  const handleEdit = useEffectEvent(values => {
    if (isSavingEditsRef.current || startsDraft(values)) {
      saveDraft();
    } else {
      setStatus('unsaved');
    }
  });

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback() {
        // The form also notifies when a field mounts or is validated, which is not an edit.
        const json = JSON.stringify(form.getValues());
        if (json !== previousJson) {
          previousJson = json;
          handleEdit(form.getValues());
        }
      },
    });
  }, [form]);

  return { status, error, saveDraft };
}
