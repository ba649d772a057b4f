import { createStore } from 'zustand/vanilla';

export async function createJournalStore() {
  return createStore(() => ({}));
}
