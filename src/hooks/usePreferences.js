import { useDeviceSelector, useRuntime } from './useRuntime';

export function usePreferences() {
  const { updatePreferences } = useRuntime();
  const preferences = useDeviceSelector(state => state.preferences);
  return { preferences, updatePreferences };
}
