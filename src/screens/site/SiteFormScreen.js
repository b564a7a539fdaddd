import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { PhotoField } from '../photo/PhotoField';
import { MapPinField } from '../property/MapPinField';
import { NearbyPropertiesCard } from './NearbyPropertiesCard';

export function SiteFormScreen({ navigation }) {
  const { t } = useTranslation('case');
  const { reportSite } = useActions();
  const position = useWorkspace().getRecentPosition();
  const { form, onSubmit } = useCaseForm({
    draftType: 'site',
    defaultValues: {
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      address: '',
      description: '',
      ownerName: '',
    },
    commit: reportSite,
    successMessage: t('site.reported'),
    onCommitted: site =>
      navigation.replace('PropertyDetail', { propertyId: site.id }),
  });

  return (
    <FormScreen
      form={form}
      schema="SiteInput"
      title={t('site.title')}
      submitLabel={t('site.submit')}
      submitIcon="flag-outline"
      onSubmit={onSubmit}
    >
      <NearbyPropertiesCard />
      <MapPinField isRequired />
      <TextField
        name="address"
        icon="navigate-outline"
        label={t('site.address')}
        hint={t('site.addressHint')}
        requiredMessage={t('site.addressRequired')}
      />
      <TextField
        name="description"
        icon="document-text-outline"
        label={t('site.description')}
        requiredMessage={t('site.descriptionRequired')}
        multiline
      />
      <TextField
        name="ownerName"
        icon="person-outline"
        label={t('site.ownerName')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <PhotoField />
    </FormScreen>
  );
}
