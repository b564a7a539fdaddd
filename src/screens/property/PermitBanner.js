import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, PERMIT_VERDICT_APPEARANCES, PillRow } from '../../components';
import { assessPermits } from '../../domain/permitVerdict';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { useValidityFormatter } from '../permit/useValidityFormatter';
import { OverSurfacePill } from './PropertyPills';

export function PermitBanner({ property }) {
  const { t } = useTranslation('permit');
  const navigation = useNavigation();
  const formatValidity = useValidityFormatter();
  const { verdict, permit, isOverSurface } = assessPermits(
    property,
    useToday(),
  );
  return (
    <Banner
      title={t(`common:permitSummaries.${verdict}`)}
      message={
        permit
          ? joinDetails(permit.permitNo, formatValidity(permit))
          : t('explanations.none')
      }
      onPress={() =>
        navigation.navigate('PermitVerification', { propertyId: property.id })
      }
      {...PERMIT_VERDICT_APPEARANCES[verdict]}
    >
      {isOverSurface && (
        <PillRow>
          <OverSurfacePill />
        </PillRow>
      )}
    </Banner>
  );
}
