import { createStore } from 'zustand/vanilla';

export async function createEntitlementStore() {
  return createStore(() => ({ isPremium: false }));
}
