import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { DraftFormScreen } from '../draft/DraftFormScreen';
import { PhotoField } from '../photo/PhotoField';
import { MapPinField } from '../property/MapPinField';
import { NearbyPropertiesCard } from './NearbyPropertiesCard';

export function SiteFormScreen({ navigation }) {
  const { t } = useTranslation('case');
  const { reportSite } = useActions();
  const position = useWorkspace().getRecentPosition();
  const formProps = useCaseForm({
    type: 'site',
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
    <DraftFormScreen
      {...formProps}
      schema="SiteInput"
      title={t('site.title')}
      subject={t('site.subject')}
      submitLabel={t('site.submit')}
      submitIcon="flag-outline"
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
    </DraftFormScreen>
  );
}
