import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, List, MapPanel } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { useNearbyPropertiesQuery } from '../../store/localQueries';
import { spacing } from '../../theme';
import { PropertyCard } from '../property/PropertyCard';
import { addDistances } from './distances';

/** Lists the properties of a cluster that zooming cannot split. */
export function SelectedClusterPanel({
  cluster: { lat, lon, count, members },
}) {
  const { t } = useTranslation('home');
  const { position } = usePosition();
  const { currentData, error, refetch } = useNearbyPropertiesQuery(
    members ? skipToken : { lat, lon, limit: count },
  );
  // The query measures from the cluster, and a row shows the distance from the officer.
  const properties = (members ?? currentData)?.map(property => ({
    ...property,
    distanceMeters: undefined,
  }));
  return (
    <MapPanel style={styles.panel}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {t('map.cluster', { count })}
      </AppText>
      <List
        items={properties && addDistances(properties, position)}
        renderItem={property => <PropertyCard property={property} />}
        error={error}
        onRetry={refetch}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: '55%', gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  title: { paddingHorizontal: spacing.lg },
});
