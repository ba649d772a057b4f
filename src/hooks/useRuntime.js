import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** Returns the object that `createRuntime` built for this launch. */
export function useRuntime() {
  return use(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}

/** Subscribes to a value of the zustand store named `storeName`. */
export function useAppStore(storeName, selectValue) {
  return useStore(useRuntime().stores[storeName], selectValue);
}
