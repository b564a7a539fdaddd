import { useTranslation } from 'react-i18next';
import { Banner, List } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { usePosition } from '../../hooks/usePosition';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRegisterPresenceQuery } from '../../store/homeQueries';
import { PropertyCard } from '../property/PropertyCard';
import { DownloadNotice } from './DownloadNotice';
import { Shortcuts } from './Shortcuts';
import { useEnableLocation } from './useEnableLocation';
import { useFilteredProperties } from './useFilteredProperties';

function LocationNotice({ filter }) {
  const { t } = useTranslation('home');
  const { permission, position } = usePosition();
  const enableLocation = useEnableLocation();
  const isNearby = filter === 'nearby';
  // Assigned works without a position, so it only invites a permission that can still be asked for.
  if (position || !permission || (!isNearby && permission !== 'denied')) {
    return null;
  }
  return permission === 'granted' ? (
    <Banner
      icon="locate"
      title={t('location.waitingTitle')}
      message={t('location.latestShown')}
    />
  ) : (
    <Banner
      icon="location"
      title={t('location.enableTitle')}
      message={t(isNearby ? 'location.latestShown' : 'location.purpose')}
      onPress={enableLocation}
    />
  );
}

export function PropertyList({ filter, bottomInset }) {
  const { t } = useTranslation('home');
  const canSupervise = usePermission('supervise');
  const { lastDownloadedAt, problem, state, syncNow } = useSyncStatus();
  const { properties, error, refetch } = useFilteredProperties(filter);
  const { data: presence } = useRegisterPresenceQuery();
  // Before the first download, an empty list says nothing about the register.
  const isAwaitingDownload = !lastDownloadedAt && !properties?.length;
  const downloadError =
    state === 'offline' ? { code: 'network_unreachable' } : problem;
  const emptyRegisterKey = canSupervise ? 'registerForSupervisor' : 'register';
  const emptyKey =
    filter === 'assigned' && presence?.hasProperties
      ? 'assigned'
      : emptyRegisterKey;
  return (
    <List
      items={isAwaitingDownload ? undefined : properties}
      renderItem={property => <PropertyCard property={property} />}
      error={error ?? (isAwaitingDownload ? downloadError : undefined)}
      onRefresh={() => Promise.all([refetch(), syncNow()])}
      empty={{
        icon: 'business-outline',
        title: t(`empty.${emptyKey}.title`),
        message: t(`empty.${emptyKey}.message`),
      }}
      header={
        <>
          <Shortcuts />
          <DownloadNotice />
          <LocationNotice filter={filter} />
        </>
      }
      bottomInset={bottomInset}
    />
  );
}
