import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import { getState, subscribe } from '../../preview/public/deviceState.mjs';
import { FakeMarker } from './FakeMarker';
import { loadTown } from './loadTown';
import {
  createBoundsViewport,
  createPathData,
  createRegionViewport,
  getViewportRegion,
  projectPoint,
  scaleViewport,
  unprojectPoint,
} from './mapProjection';
import { MAP_COLORS, TownLayer } from './TownLayer';
import { trackDrag } from './trackDrag';

const SETTLE_DELAY_MS = 120;
const SURFACE_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

/** Like map tiles, the town does not load in airplane mode. */
function useTown(onTilesLoaded) {
  const [town, setTown] = useState(null);
  const showTown = useEffectEvent(loadedTown => {
    setTown(loadedTown);
    onTilesLoaded?.();
  });
  useEffect(() => {
    const loadIfOnline = isOffline => isOffline || loadTown().then(showTown);
    loadIfOnline(getState().isAirplaneMode);
    return subscribe(state => state.isAirplaneMode, loadIfOnline);
  }, []);
  return town;
}

function UserDot({ position, scale }) {
  const { x, y } = projectPoint(position);
  return (
    <g transform={`translate(${x} ${y}) scale(${1 / scale})`} fill="#1A73E8">
      <circle r={22} opacity={0.18} />
      <circle r={7} stroke="white" strokeWidth={3} />
    </g>
  );
}

/** Draws the demo town. Drag to pan, and use the wheel to zoom. Its test ID is `map`. */
export function FakeMap({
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
  const town = useTown(onTilesLoaded);
  const colors = MAP_COLORS[isDark ? 'dark' : 'light'];
  const [size, setSize] = useState(null);
  // A function of the size, since a caller can move the map before its first layout.
  const [createViewport, setCreateViewport] = useState(
    () => mapSize => createRegionViewport(initialRegion, mapSize),
  );
  const viewport = size && createViewport(size);
  const setViewport = nextViewport =>
    setCreateViewport(() => () => nextViewport);

  useImperativeHandle(ref, () => ({
    moveToRegion: async region =>
      setCreateViewport(() => mapSize => createRegionViewport(region, mapSize)),
    fitToPoints: async (points, padding = 0) =>
      setCreateViewport(
        () => mapSize => createBoundsViewport(points, padding, mapSize),
      ),
  }));

  const reportRegion = useEffectEvent(() => {
    if (viewport) {
      setViewport(viewport);
      onRegionChange?.(getViewportRegion(viewport, size));
    }
  });
  useEffect(() => {
    const timeoutId = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [size, viewport?.x, viewport?.y, viewport?.scale]);

  function startPan(event) {
    const { x, y, scale } = viewport;
    const bounds = event.currentTarget.getBoundingClientRect();
    const pan = ({ dx, dy }) =>
      setViewport({ x: x - dx / scale, y: y - dy / scale, scale });
    const tappedPoint = unprojectPoint({
      x: x + (event.clientX - bounds.left - size.width / 2) / scale,
      y: y + (event.clientY - bounds.top - size.height / 2) / scale,
    });
    trackDrag(event, {
      onMove: pan,
      onEnd: pan,
      onTap: () => onPress?.(tappedPoint),
    });
  }

  function updateSize({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      testID="map"
      style={[{ backgroundColor: colors.land }, style]}
      onLayout={updateSize}
    >
      {viewport && (
        <div
          style={SURFACE_STYLE}
          onPointerDown={startPan}
          onWheel={event =>
            setViewport(scaleViewport(viewport, 2 ** (-event.deltaY / 300)))
          }
        >
          <svg aria-hidden width={size.width} height={size.height}>
            <g
              transform={`translate(${size.width / 2} ${size.height / 2}) scale(${viewport.scale}) translate(${-viewport.x} ${-viewport.y})`}
            >
              {town && (
                <TownLayer town={town} scale={viewport.scale} colors={colors} />
              )}
              {polyline?.length > 0 && (
                <path
                  data-testid="map-polyline"
                  d={createPathData(polyline.map(projectPoint))}
                  fill="none"
                  stroke={isDark ? '#7DB8F0' : '#085CA7'}
                  strokeWidth={6 / viewport.scale}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
              {userPosition && (
                <UserDot position={userPosition} scale={viewport.scale} />
              )}
            </g>
          </svg>
          {markers.map(marker => (
            <FakeMarker
              key={marker.id}
              marker={marker}
              viewport={viewport}
              size={size}
            />
          ))}
        </div>
      )}
    </View>
  );
}
