import { Linking, Platform } from 'react-native';
import { links } from './links';

const DESTINATION = { lat: 43.3, lon: -5.37, label: 'Mill St (rear) & yard' };

afterEach(() => jest.restoreAllMocks());

test('Android opens a geo URI whose label stays text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await links.openNavigationApp(DESTINATION);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'geo:43.3,-5.37?q=43.3,-5.37(Mill%20St%20%28rear%29%20%26%20yard)',
  );
});

test.each([
  [true, 'comgooglemaps://?daddr=43.3,-5.37&directionsmode=driving'],
  [false, 'https://maps.apple.com/?daddr=43.3,-5.37&dirflg=d'],
])(
  'on iOS, Google Maps installed: %s opens %s',
  async (isInstalled, expected) => {
    Linking.canOpenURL.mockResolvedValue(isInstalled);
    await links.openNavigationApp(DESTINATION);
    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  },
);
