import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export async function createPreferencesStore({ deviceStorage }) {
  const hasSeenWelcome = (await deviceStorage.read('hasSeenWelcome', z.boolean())) ?? false;

  return createStore((set) => ({
    hasSeenWelcome,
    markWelcomeSeen() {
      set({ hasSeenWelcome: true });
      deviceStorage.write({ hasSeenWelcome: true }).catch(console.warn);
    },
  }));
}
