import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  showToast,
  TextField,
  useSaveFailure,
  useUnsavedChangesGuard,
} from '../../components';
import { createId } from '../../domain/id';
import { useActions } from '../../hooks/useActions';

/** Route params: `requestId`, `propertyId` and `authorName`. */
export function ReturnRequestScreen({ navigation, route }) {
  const { requestId, propertyId, authorName } = route.params;
  const { t } = useTranslation('report');
  const actions = useActions();
  const [id] = useState(createId);
  const form = useForm({ defaultValues: { note: '' } });
  const showSaveFailure = useSaveFailure(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  async function returnRequest({ note }) {
    try {
      await actions.returnSignatureRequest({
        id,
        propertyId,
        signatureRequestId: requestId,
        note: note.trim(),
      });
    } catch (error) {
      await showSaveFailure(error);
      return;
    }
    showToast(t('return.done'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      schema="SignatureReturnInput"
      title={t('return.title')}
      submitLabel={t('return.submit')}
      submitIcon="arrow-undo-outline"
      onSubmit={returnRequest}
    >
      <TextField
        name="note"
        label={t('return.comment')}
        icon="chatbox-ellipses-outline"
        placeholder={t('return.commentPlaceholder')}
        constraint={{ required: true, minLength: 1 }}
        requiredMessage={t('return.commentRequired')}
        hint={t('return.hint', { name: authorName })}
        multiline
      />
    </FormScreen>
  );
}
