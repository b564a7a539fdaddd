import { createContext, useContext, useSyncExternalStore } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/** `useSelector` for the device's store; Redux's own provider holds the officer's. */
export function useDeviceSelector(select) {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
