import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, IconButton } from '../../components';
import { getEnclosingRegion } from '../../domain/mapRegion';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { useTileStatus } from '../../hooks/useTileStatus';
import { radius, spacing, useIsDark } from '../../theme';

/** A map above a MapPanel. It frames `framedPoints` again whenever their extent changes. */
export function RouteMap({ framedPoints, markers, path, style }) {
  const { t } = useTranslation('route');
  const { views } = useServices();
  const isDark = useIsDark();
  const { position } = usePosition();
  const { haveTilesFailed, onTilesLoaded } = useTileStatus();
  const mapRef = useRef(null);
  const region = getEnclosingRegion(framedPoints);
  const { lat, lon, latDelta, lonDelta } = region;

  useEffect(() => {
    mapRef.current.moveToRegion({ lat, lon, latDelta, lonDelta });
  }, [lat, lon, latDelta, lonDelta]);

  return (
    <View style={[styles.area, style]}>
      <views.Map
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        polyline={path}
        userPosition={position}
        isDark={isDark}
        onTilesLoaded={onTilesLoaded}
        style={StyleSheet.absoluteFill}
      />
      {haveTilesFailed && (
        <Banner
          tone="warning"
          icon="map"
          title={t('home:map.tilesFailedTitle')}
          style={styles.banner}
        />
      )}
      <IconButton
        isFloating
        icon="scan-outline"
        label={t('recentre')}
        onPress={() => mapRef.current.moveToRegion(region)}
        style={styles.recentreButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 120 },
  banner: { margin: spacing.md },
  recentreButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radius.sheet + spacing.md,
  },
});
