import { selectUserId } from '../stores/createSessionStore.js';
import { useAppStore } from './useRuntime.js';

/** Returns who is using the app. `userId` is null for a guest. */
export function useViewer() {
  const userId = useAppStore('session', selectUserId);
  const isPremium = useAppStore('entitlement', (state) => state.isPremium);
  return { userId, isPremium };
}
