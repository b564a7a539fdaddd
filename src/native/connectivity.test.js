import { DeviceEventEmitter } from 'react-native';
import '../../test/fakes/nativeModules';
import { connectivity } from './connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'unknown',
    isConnected,
  });

  expect(listener).toHaveBeenLastCalledWith(expected);
  unsubscribe();
});
