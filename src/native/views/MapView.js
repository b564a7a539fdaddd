import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { darkColors, lightColors } from '../../theme';
import {
  fromLatLng,
  fromNativeRegion,
  toLatLng,
  toNativeRegion,
} from './mapCoordinates';
import { MapMarker } from './MapMarker';

const MOVE_DURATION_MS = 300;
const MAX_ZOOM_LEVEL = 20;
const ROUTE_WIDTH = 5;

export function MapView({
  ref,
  initialRegion,
  markers = [],
  polyline,
  userPosition,
  isDark,
  onRegionChange,
  onPress,
  onTilesLoaded,
  style,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  // The native map ignores camera commands until it is ready, so the latest one waits here.
  const [cameraMove, setCameraMove] = useState(null);

  useEffect(() => {
    if (isReady) {
      cameraMove?.apply(mapRef.current);
    }
  }, [cameraMove, isReady]);

  useImperativeHandle(
    ref,
    () => ({
      moveToRegion(region) {
        setCameraMove({
          apply: map =>
            map.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
        });
      },
      /** `padding` is a number, or `{top, right, bottom, left}`. */
      fitToPoints(points, padding) {
        const {
          top = padding,
          right = padding,
          bottom = padding,
          left = padding,
        } = padding;
        const edgePadding = { top, right, bottom, left };
        setCameraMove({
          apply: map =>
            map.fitToCoordinates(points.map(toLatLng), { edgePadding }),
        });
      },
    }),
    [],
  );

  function handlePress({ nativeEvent }) {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // Clusters are computed for an upright rectangle.
      rotateEnabled={false}
      pitchEnabled={false}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoaded?.()}
      onRegionChangeComplete={region =>
        onRegionChange?.(fromNativeRegion(region))
      }
      onPress={handlePress}
      // Google Maps reports a press on a shop or landmark only here.
      onPoiClick={handlePress}
      style={style}
    >
      {polyline && (
        <Polyline
          coordinates={polyline.map(toLatLng)}
          strokeColor={(isDark ? darkColors : lightColors).primary}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {userPosition && (
        <MapMarker
          marker={{
            ...userPosition,
            element: <View style={styles.userPosition} />,
          }}
        />
      )}
      {markers.map(marker => (
        <MapMarker key={marker.id} marker={marker} />
      ))}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  userPosition: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: lightColors.paper,
    backgroundColor: lightColors.primary,
  },
});
