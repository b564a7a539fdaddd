import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useUnsavedChangesGuard } from '../../components';
import { splitFormValues } from '../../domain/documentContent';
import { createId } from '../../domain/id';
import { useActions } from '../../hooks/useActions';

/**
 * Saves a form as a draft at every edit, and asks before it closes with edits that are not saved.
 * The result goes to DraftFormScreen. Its `status` is `pristine`, `unsaved`, `saved` or `failed`.
 *
 * @param {object} options
 * @param {object} [options.draft] The reopened draft.
 * @param {string} [options.type] The draft's type, unless the form has a `type` field.
 * @param {string} [options.propertyId] Absent for a site, which is its own property.
 * @param {(values: object) => boolean} [options.startsDraft] Whether an edit creates the draft. By default any does.
 */
export function useFormDraft({
  form,
  draft,
  type,
  propertyId,
  startsDraft = () => true,
}) {
  const actions = useActions();
  const isFocused = useIsFocused();
  const [id] = useState(() => draft?.id ?? createId());
  const isReopened = Boolean(draft);
  const [status, setStatus] = useState(isReopened ? 'saved' : 'pristine');
  const [error, setError] = useState(null);
  const isSavingEditsRef = useRef(isReopened);

  const createDraft = values => ({
    ...draft,
    id,
    propertyId: propertyId ?? id,
    type: type ?? values.type,
    ...splitFormValues(values),
  });

  /** Resolves to whether the draft was saved. */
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

  // An issue removes the form from behind its preview, which must not be questioned.
  const allowLeaving = useUnsavedChangesGuard(
    isFocused && ['unsaved', 'failed'].includes(status),
    { onSaveDraft: saveDraft },
  );

  return { id, isReopened, status, error, createDraft, allowLeaving };
}
