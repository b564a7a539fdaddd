import { useDeviceSelector } from './useRuntime';

export function useIsOnline() {
  return useDeviceSelector(state => state.conditions.isOnline);
}
