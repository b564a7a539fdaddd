import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/fakes/nativeModules';
import { createLocation } from './location';

const { RNCGeolocation } = nativeModules;

function emitFix(timestamp) {
  const coords = { latitude: 43.3, longitude: 5.37, accuracy: 8 };
  DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the current position is the next fix', async () => {
  const position = createLocation().getCurrentPosition();
  emitFix(1000);
  expect(await position).toEqual({
    lat: 43.3,
    lon: 5.37,
    accuracyMeters: 8,
    timestamp: 1000,
  });
});

test('a receiver that never answers times out and is switched off', async () => {
  const outcome = createLocation()
    .getCurrentPosition()
    .catch(error => error);
  await jest.runAllTimersAsync();
  expect((await outcome).message).toContain('No position fix');
  expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('a watch outlasts a request for the current position', async () => {
  const location = createLocation();
  const listener = jest.fn();
  const stopWatching = location.watchPosition(listener);
  const position = location.getCurrentPosition();
  emitFix(1000);
  await position;

  emitFix(60000);

  expect(listener).toHaveBeenLastCalledWith(
    expect.objectContaining({ timestamp: 60000 }),
  );
  stopWatching();
});

test('fixes that arrive every second are throttled', () => {
  const listener = jest.fn();
  const stopWatching = createLocation().watchPosition(listener);

  [0, 1000, 2000, 3000, 4000, 5000].forEach(emitFix);

  expect(listener.mock.calls.map(([fix]) => fix.timestamp)).toEqual([0, 4000]);
  stopWatching();
});

test('a fix with a negative accuracy is ignored', () => {
  const listener = jest.fn();
  const stopWatching = createLocation().watchPosition(listener);

  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 0, longitude: 0, accuracy: -1 },
    timestamp: 1000,
  });

  expect(listener).not.toHaveBeenCalled();
  stopWatching();
});
