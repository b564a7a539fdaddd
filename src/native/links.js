import { Linking, Platform } from 'react-native';

/** A `geo:` URI ends its label at a parenthesis, which encodeURIComponent leaves as it is. */
function encodeLabel(label) {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

async function getNavigationUrl({ lat, lon, label }) {
  const destination = `${lat},${lon}`;
  if (Platform.OS === 'android') {
    return `geo:${destination}?q=${destination}(${encodeLabel(label)})`;
  }
  const googleMapsUrl = `comgooglemaps://?daddr=${destination}&directionsmode=driving`;
  return (await Linking.canOpenURL(googleMapsUrl))
    ? googleMapsUrl
    : `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
}

export const links = {
  openUrl: url => Linking.openURL(url),
  openNavigationApp: async destination =>
    Linking.openURL(await getNavigationUrl(destination)),
};
