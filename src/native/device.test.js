import { nativeModules } from '../../test/fakes/nativeModules';
import { device } from './device';

test("describes the device in the API's terms", async () => {
  nativeModules.RNDeviceInfo.getUniqueId.mockResolvedValue('device-id');
  expect(await device.getInfo()).toEqual({
    id: 'device-id',
    model: 'iPhone 15',
    systemName: 'iOS',
    systemVersion: '18.1',
    appVersion: '1.0.0',
  });
});
