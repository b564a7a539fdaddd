import { useCallback, useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Tracks an operating system permission. `status` is undefined until the first
 * check, and is checked again whenever the app returns to the foreground.
 * @param {'camera' | 'location' | 'bluetooth'} name
 */
export function useDevicePermission(name) {
  const { appState, permissions } = useServices();
  const [status, setStatus] = useState();

  useEffect(() => {
    const checkPermission = () => permissions.check(name).then(setStatus);
    checkPermission();
    return appState.subscribe(isActive => isActive && checkPermission());
  }, [appState, name, permissions]);

  const request = useCallback(async () => {
    const requestedStatus = await permissions.request(name);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [name, permissions]);

  return { status, request, openSettings: permissions.openSettings };
}
