import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_12 = 31;

/** Before Android 12 a BLE scan finds nothing without the location permission. */
export function scanNeedsLocation() {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12;
}

function listSystemPermissions(name) {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return {
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
      bluetooth: [IOS.BLUETOOTH],
    }[name];
  }
  return {
    camera: [ANDROID.CAMERA],
    // Android 12 ignores a request for the precise location alone.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    bluetooth: scanNeedsLocation()
      ? []
      : [ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN],
  }[name];
}

async function getStatus(name, queryStatuses) {
  const systemPermissions = listSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return 'granted';
  }
  const statuses = Object.values(await queryStatuses(systemPermissions));
  // An approximate location is enough to sort by distance.
  if (name === 'location' && statuses.includes('granted')) {
    return 'granted';
  }
  return (
    ['unavailable', 'blocked', 'denied'].find(status =>
      statuses.includes(status),
    ) ?? 'granted'
  );
}

export const permissions = {
  /** Android reports `blocked` only from `request`. */
  check: name => getStatus(name, checkMultiple),
  request: name => getStatus(name, requestMultiple),
  openSettings: () => openSettings('application'),
};
