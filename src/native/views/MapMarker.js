import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { fromLatLng, toLatLng } from './mapCoordinates';

const CENTER = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

/**
 * Google Maps shows a marker's view as a bitmap, which it redraws on every frame while
 * `tracksViewChanges` is set. It is set only briefly, after `renderKey` changes.
 */
export function MapMarker({ marker }) {
  const { label, element, renderKey, onPress, onDragEnd } = marker;
  const [snapshot, setSnapshot] = useState(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setSnapshot({ renderKey }),
      SNAPSHOT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [renderKey]);

  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={CENTER}
      accessibilityLabel={label}
      tracksViewChanges={!snapshot || snapshot.renderKey !== renderKey}
      draggable={Boolean(onDragEnd)}
      onPress={() => onPress?.()}
      onDragEnd={event => onDragEnd(fromLatLng(event.nativeEvent.coordinate))}
    >
      {element}
    </Marker>
  );
}
