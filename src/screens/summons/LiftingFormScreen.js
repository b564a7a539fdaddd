import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { DocumentForm } from '../document/DocumentForm';
import { DocumentFormLoader } from '../document/DocumentFormLoader';
import { PhotoField } from '../photo/PhotoField';

function LiftingForm({ property, draft, sourceDocument, initialValues }) {
  const { t } = useTranslation('summons');
  const form = useForm({
    defaultValues: {
      liftedSummonsId: sourceDocument?.id,
      reasonText: '',
      photos: [],
      ...initialValues,
    },
  });

  return (
    <DocumentForm
      form={form}
      schema="LiftingInput"
      type="lifting"
      title={t('lifting.title')}
      property={property}
      draft={draft}
    >
      <TextField
        name="reasonText"
        label={t('lifting.reason')}
        icon="lock-open-outline"
        placeholder={t('lifting.reasonPlaceholder')}
        requiredMessage={t('lifting.reasonRequired')}
        hint={t('lifting.hint')}
        multiline
      />
      <PhotoField />
    </DocumentForm>
  );
}

export function LiftingFormScreen({ route }) {
  const { t } = useTranslation('summons');

  return (
    <DocumentFormLoader
      title={t('lifting.title')}
      params={route.params}
      Form={LiftingForm}
    />
  );
}
