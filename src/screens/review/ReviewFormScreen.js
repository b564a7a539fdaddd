import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  OnlineOnlyBanner,
  RadioListField,
  showToast,
  TextField,
  useSaveFailure,
  useUnsavedChangesGuard,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { omitBlankValues } from '../../domain/validation';
import { useReviewComplianceMutation } from '../../store/reviewQueries';

export function ReviewFormScreen({ navigation, route }) {
  const { documentId, number } = route.params;
  const { t } = useTranslation('review');
  const [reviewCompliance] = useReviewComplianceMutation();
  const form = useForm({ defaultValues: { outcome: null, comment: '' } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const showSaveFailure = useSaveFailure(form);

  function validateComment(comment, { outcome }) {
    const isMissing = outcome === 'correctionRequested' && !comment.trim();
    return isMissing ? t('form.commentRequired') : undefined;
  }

  async function saveReview(values) {
    const { error } = await reviewCompliance({
      id: documentId,
      ...omitBlankValues(values),
    });
    if (error) {
      await showSaveFailure(error);
      return;
    }
    showToast(t('form.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      schema="ReviewInput"
      title={number}
      submitLabel={t('form.submit')}
      onSubmit={saveReview}
    >
      <OnlineOnlyBanner />
      <RadioListField
        name="outcome"
        icon="ribbon-outline"
        label={t('form.outcome')}
        options={constraints.ReviewInput.outcome.enum.map(outcome => ({
          value: outcome,
          label: t(`outcomes.${outcome}`),
          description: t(`form.outcomeDescriptions.${outcome}`),
        }))}
      />
      <TextField
        name="comment"
        icon="chatbox-outline"
        label={t('form.comment')}
        hint={t('form.commentHint')}
        multiline
        validate={validateComment}
      />
    </FormScreen>
  );
}
