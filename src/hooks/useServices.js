import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

/** Returns the device services that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
