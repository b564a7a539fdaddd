import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const POINT = { lat: 43.3, lon: 5.37 };
const COORDINATE = { latitude: 43.3, longitude: 5.37 };
const REGION = { ...POINT, latDelta: 0.01, lonDelta: 0.02 };
const NATIVE_REGION = {
  ...COORDINATE,
  latitudeDelta: 0.01,
  longitudeDelta: 0.02,
};

const getMarker = () => screen.UNSAFE_getByType('Marker');

function renderMap(props) {
  const ref = createRef();
  const nativeMap = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };
  render(<MapView ref={ref} initialRegion={REGION} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  return { map: ref.current, nativeMap };
}

beforeEach(() => jest.useFakeTimers());

test('reports the region after a move', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });
  fireEvent(screen.root, 'regionChangeComplete', NATIVE_REGION);
  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('reports a press on the map, but not one on a marker', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: COORDINATE } });
  fireEvent.press(screen.root, {
    nativeEvent: { coordinate: COORDINATE, action: 'marker-press' },
  });
  expect(onPress.mock.calls).toEqual([[POINT]]);
});

test('a camera move waits until the map is ready', () => {
  const { map, nativeMap } = renderMap();
  act(() => map.moveToRegion(REGION));
  expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.root, 'mapReady');
  expect(nativeMap.animateToRegion).toHaveBeenCalledWith(
    NATIVE_REGION,
    expect.any(Number),
  );
});

test.each([
  [8, { top: 8, right: 8, bottom: 8, left: 8 }],
  [
    { top: 1, right: 2, bottom: 3, left: 4 },
    { top: 1, right: 2, bottom: 3, left: 4 },
  ],
])('fits points with padding %j', (padding, edgePadding) => {
  const { map, nativeMap } = renderMap();
  fireEvent(screen.root, 'mapReady');
  act(() => map.fitToPoints([POINT], padding));
  expect(nativeMap.fitToCoordinates).toHaveBeenCalledWith([COORDINATE], {
    edgePadding,
  });
});

test('a dragged marker reports its position', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ id: 'pin', lat: 0, lon: 0, onDragEnd }] });
  fireEvent(getMarker(), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });
  expect(onDragEnd).toHaveBeenCalledWith(POINT);
});

test('a marker is redrawn only after its renderKey changes', () => {
  const createMarkers = renderKey => [{ id: 'pin', ...POINT, renderKey }];
  renderMap({ markers: createMarkers('valid') });
  act(() => jest.runAllTimers());
  expect(getMarker().props.tracksViewChanges).toBe(false);

  screen.rerender(
    <MapView initialRegion={REGION} markers={createMarkers('expired')} />,
  );

  expect(getMarker().props.tracksViewChanges).toBe(true);
});
