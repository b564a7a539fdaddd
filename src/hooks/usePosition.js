import { useDeviceSelector, useRuntime } from './useRuntime';

/** `permission` is null until it has been checked. */
export function usePosition() {
  const { requestPermission } = useRuntime().positionTracker;
  const { position, permission } = useDeviceSelector(state => state.location);
  return { position, permission, requestPermission };
}
