import { useTranslation } from 'react-i18next';
import {
  Banner,
  Screen,
  ScrollContent,
  WORK_STOPPED_APPEARANCE,
} from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { CaseHistoryCard } from '../caseHistory/CaseHistoryCard';
import { PropertyPhotoStrip } from '../photo/PropertyPhotoStrip';
import { useAddPropertyPhoto } from '../photo/useAddPropertyPhoto';
import { PermitBanner } from './PermitBanner';
import { PropertyActionGrid } from './PropertyActionGrid';
import { PropertyFactsCard } from './PropertyFactsCard';
import { PropertyLoader } from './PropertyLoader';
import { RegistrationBanner } from './RegistrationBanner';

function PropertyDetail({ property }) {
  const { t } = useTranslation('property');
  const { syncNow } = useSyncStatus();
  const photoCapture = useAddPropertyPhoto(property.id);
  const isMerged = property.registration === 'merged';
  return (
    <Screen title={t('title')}>
      <ScrollContent onRefresh={syncNow}>
        {property.workStopped && (
          <Banner
            title={t('workStopped.title')}
            message={t('workStopped.message')}
            {...WORK_STOPPED_APPEARANCE}
          />
        )}
        <PropertyFactsCard property={property} />
        <RegistrationBanner property={property} />
        {!isMerged && (
          <>
            <PermitBanner property={property} />
            <PropertyActionGrid
              propertyId={property.id}
              onAddPhoto={photoCapture.addPhoto}
            />
            <PropertyPhotoStrip propertyId={property.id} />
            <CaseHistoryCard propertyId={property.id} />
          </>
        )}
      </ScrollContent>
      {photoCapture.element}
    </Screen>
  );
}

export function PropertyDetailScreen({ route }) {
  const { t } = useTranslation('property');
  return (
    <PropertyLoader propertyId={route.params.propertyId} title={t('title')}>
      {property => <PropertyDetail property={property} />}
    </PropertyLoader>
  );
}
