import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, ErrorState } from '../../components';
import { getEnclosingRegion, isPinned } from '../../domain/mapRegion';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { useTileStatus } from '../../hooks/useTileStatus';
import { radius, spacing, useIsDark } from '../../theme';
import { LocateButton } from './LocateButton';
import { SelectedClusterPanel } from './SelectedClusterPanel';
import { SelectedPropertyPanel } from './SelectedPropertyPanel';
import { useFilteredProperties } from './useFilteredProperties';
import { useMapMarkers } from './useMapMarkers';

const INITIALLY_VISIBLE_COUNT = 8;
const CLUSTER_ZOOM_FACTOR = 3;
// About 500 m. In a smaller region, a cluster lists its properties instead of zooming.
const MIN_ZOOMABLE_DELTA = 0.0045;

function LoadedPropertyMap({
  filter,
  properties,
  chips,
  floatingAction,
  onShowList,
}) {
  const { t } = useTranslation('home');
  const { views } = useServices();
  const isDark = useIsDark();
  const { bottom } = useSafeAreaInsets();
  const { position } = usePosition();
  const { haveTilesFailed, onTilesLoaded } = useTileStatus();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => {
    const points = properties
      .filter(isPinned)
      .slice(0, INITIALLY_VISIBLE_COUNT);
    return getEnclosingRegion(
      points.length === 0 && position ? [position] : points,
    );
  });
  const [region, setRegion] = useState(initialRegion);
  const [selection, setSelection] = useState(null);

  function pressMarker(cluster) {
    if (
      cluster.property ||
      Math.min(region.latDelta, region.lonDelta) < MIN_ZOOMABLE_DELTA
    ) {
      setSelection(cluster);
      return;
    }
    mapRef.current.moveToRegion({
      lat: cluster.lat,
      lon: cluster.lon,
      latDelta: region.latDelta / CLUSTER_ZOOM_FACTOR,
      lonDelta: region.lonDelta / CLUSTER_ZOOM_FACTOR,
    });
  }

  const markers = useMapMarkers({
    region,
    properties: filter === 'assigned' ? properties : undefined,
    selectedPropertyId: selection?.property?.id,
    onPress: pressMarker,
  });

  return (
    <>
      <View style={styles.mapArea}>
        <views.Map
          ref={mapRef}
          initialRegion={initialRegion}
          markers={markers}
          userPosition={position}
          isDark={isDark}
          onRegionChange={setRegion}
          onPress={() => setSelection(null)}
          onTilesLoaded={onTilesLoaded}
          style={styles.map}
        />
        {chips}
        {haveTilesFailed && (
          <Banner
            tone="warning"
            icon="map"
            title={t('map.tilesFailedTitle')}
            message={t('map.tilesFailedMessage')}
            onPress={onShowList}
            style={styles.banner}
          />
        )}
        <View
          style={[
            styles.buttons,
            { bottom: (selection ? radius.sheet : bottom) + spacing.lg },
          ]}
        >
          <LocateButton
            label={t('map.locate')}
            onLocate={fix =>
              mapRef.current?.moveToRegion(getEnclosingRegion([fix]))
            }
          />
          {!selection && floatingAction}
        </View>
      </View>
      {selection?.property && (
        <SelectedPropertyPanel property={selection.property} />
      )}
      {selection && !selection.property && (
        <SelectedClusterPanel cluster={selection} />
      )}
    </>
  );
}

/** The assigned properties, or the whole register, as verdict pins and clusters. */
export function PropertyMap(props) {
  const { properties, error, refetch } = useFilteredProperties(props.filter);
  if (properties) {
    return <LoadedPropertyMap properties={properties} {...props} />;
  }
  return (
    <>
      {props.chips}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1 },
  // The map runs under the header's rounded corners.
  map: {
    position: 'absolute',
    top: -radius.header,
    right: 0,
    bottom: 0,
    left: 0,
  },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.xs },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
