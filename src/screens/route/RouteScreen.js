import { useNavigation } from '@react-navigation/native';
import { getDistance } from 'geolib';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  MapPanel,
  MapPin,
  PERMIT_VERDICT_APPEARANCES,
  Screen,
} from '../../components';
import { isPinned } from '../../domain/mapRegion';
import { assessPermits } from '../../domain/permitVerdict';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { PropertyLoader } from '../property/PropertyLoader';
import { decodePath } from './decodePath';
import { DriveFigures } from './DriveFigures';
import { MapDataCredit } from './MapDataCredit';
import { MissingRouteNotice } from './MissingRouteNotice';
import { RouteMap } from './RouteMap';
import { useOpenLink } from './useOpenLink';
import { useRouteTo } from './useRouteTo';

// A shorter gap between the road and the pin is an ordinary front garden.
const NOTABLE_GAP_METERS = 100;

function RouteSummary({ route, path, property }) {
  const { t } = useTranslation('route');
  const { formatDistance } = useFormatters();
  const { address, lat, lon } = property;
  const gapMeters = getDistance(path.at(-1), { lat, lon });

  return (
    <>
      <View>
        <DriveFigures {...route} />
        <AppText color="textSecondary">
          {t(route.mainStreet ? 'toAddressBy' : 'toAddress', {
            address,
            street: route.mainStreet,
          })}
        </AppText>
        <MapDataCredit />
      </View>
      {gapMeters > NOTABLE_GAP_METERS && (
        <Banner
          icon="walk"
          message={t('roadEnds', { distance: formatDistance(gapMeters) })}
        />
      )}
    </>
  );
}

function PropertyRoute({ property }) {
  const { t } = useTranslation('route');
  const { openNavigationApp } = useOpenLink();
  const { verdict } = assessPermits(property, useToday());
  const { id, address, lat, lon } = property;
  const { route, error, retry } = useRouteTo(property);
  const path = useMemo(() => route && decodePath(route), [route]);
  const { tone } = PERMIT_VERDICT_APPEARANCES[verdict];
  const marker = {
    id,
    lat,
    lon,
    label: address,
    element: <MapPin isLarge icon="business" tone={tone} />,
    renderKey: tone,
  };

  return (
    <>
      <RouteMap
        framedPoints={[property, ...(path ?? [])]}
        markers={[marker]}
        path={path}
      />
      <MapPanel style={styles.panel}>
        <ScrollView contentContainerStyle={styles.details}>
          {route ? (
            <RouteSummary route={route} path={path} property={property} />
          ) : (
            <>
              <AppText variant="pageTitle">{address}</AppText>
              <MissingRouteNotice error={error} onRetry={retry} />
            </>
          )}
        </ScrollView>
        <Button
          icon="navigate"
          label={t('navigationApp.open')}
          onPress={() => openNavigationApp(property)}
        />
      </MapPanel>
    </>
  );
}

function UnpinnedNotice({ property }) {
  const { t } = useTranslation('route');
  const navigation = useNavigation();
  const canEdit = usePermission('supervise');
  return (
    <EmptyState
      icon="location-outline"
      title={t('unpinned.title')}
      message={t(canEdit ? 'unpinned.editMessage' : 'unpinned.message', {
        address: property.address,
      })}
      action={
        canEdit && {
          label: t('unpinned.action'),
          onPress: () =>
            navigation.navigate('PropertyForm', { propertyId: property.id }),
        }
      }
    />
  );
}

export function RouteScreen({ route: { params } }) {
  const { t } = useTranslation('route');
  return (
    <PropertyLoader propertyId={params.propertyId} title={t('title')}>
      {property => (
        <Screen title={t('title')}>
          {isPinned(property) ? (
            <PropertyRoute property={property} />
          ) : (
            <UnpinnedNotice property={property} />
          )}
        </Screen>
      )}
    </PropertyLoader>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  details: { gap: spacing.sm },
});
