import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useEventForm } from '../caseHistory/useEventForm';

/** Route params: `requestId`, `propertyId` and `authorName`. */
export function ReturnRequestScreen({ route }) {
  const { requestId, propertyId, authorName } = route.params;
  const { t } = useTranslation('report');
  const { returnSignatureRequest } = useActions();
  const formProps = useEventForm({
    defaultValues: { note: '' },
    commit: input =>
      returnSignatureRequest({
        ...input,
        propertyId,
        signatureRequestId: requestId,
      }),
    successMessage: t('return.done'),
  });

  return (
    <FormScreen
      {...formProps}
      schema="SignatureReturnInput"
      title={t('return.title')}
      submitLabel={t('return.submit')}
      submitIcon="arrow-undo-outline"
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
