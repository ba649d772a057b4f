import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ auth, callApi }`. */
export function useServices() {
  return use(ServicesContext);
}
