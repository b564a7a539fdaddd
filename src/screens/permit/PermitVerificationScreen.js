import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components';
import { assessPermits } from '../../domain/permitVerdict';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { PropertyLoader } from '../property/PropertyLoader';
import { PermitCard } from './PermitCard';
import { RegisterFreshness } from './RegisterFreshness';
import { VerdictPanel } from './VerdictPanel';

function SurfaceWarning({ recordedM2, authorisedM2 }) {
  const { t } = useTranslation('permit');
  const { formatSurface } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon="resize"
      title={t('overSurface.title', {
        excess: formatSurface(recordedM2 - authorisedM2),
      })}
      message={t('overSurface.message', {
        recorded: formatSurface(recordedM2),
        authorised: formatSurface(authorisedM2),
      })}
    />
  );
}

function PermitVerification({ property }) {
  const { t } = useTranslation('permit');
  const navigation = useNavigation();
  const today = useToday();
  const { syncNow } = useSyncStatus();
  const canIssueSummons = usePermission('issueSummons');
  const canSupervise = usePermission('supervise');
  const { verdict, permit, otherPermits, pendingRenewal, isOverSurface } =
    assessPermits(property, today);
  const propertyId = property.id;
  const editPermit = canSupervise
    ? ({ id }) =>
        navigation.navigate('PermitForm', { propertyId, permitId: id })
    : undefined;

  function renderMainAction() {
    if (canIssueSummons) {
      return (
        <Button
          icon="megaphone-outline"
          label={t('property:actions.newSummons')}
          onPress={() => navigation.navigate('SummonsForm', { propertyId })}
        />
      );
    }
    return (
      canSupervise && (
        <Button
          icon="add"
          label={t('add')}
          onPress={() => navigation.navigate('PermitForm', { propertyId })}
        />
      )
    );
  }

  return (
    <Screen title={t('title')} footer={renderMainAction()}>
      <ScrollContent onRefresh={syncNow}>
        <AppText variant="secondary" align="center">
          {joinDetails(property.address, property.parcelRef)}
        </AppText>
        <VerdictPanel verdict={verdict} permit={permit} today={today} />
        {isOverSurface && (
          <SurfaceWarning
            recordedM2={property.surfaceM2}
            authorisedM2={permit.authorisedSurfaceM2}
          />
        )}
        {pendingRenewal && (
          <Banner
            tone="warning"
            icon="hourglass"
            title={t('renewal.title')}
            message={t('renewal.message', {
              permitNo: pendingRenewal.permitNo,
            })}
          />
        )}
        {permit && <PermitCard permit={permit} onEdit={editPermit} />}
        <RegisterFreshness />
        {otherPermits.length > 0 && (
          <SectionTitle>{t('otherPermits')}</SectionTitle>
        )}
        {otherPermits.map(otherPermit => (
          <PermitCard
            key={otherPermit.id}
            permit={otherPermit}
            onEdit={editPermit}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function PermitVerificationScreen({ route }) {
  const { t } = useTranslation('permit');
  return (
    <PropertyLoader propertyId={route.params.propertyId} title={t('title')}>
      {property => <PermitVerification property={property} />}
    </PropertyLoader>
  );
}
