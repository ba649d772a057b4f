import { notifications } from '@mantine/notifications';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';

const LOST_ACCESS_CODES = ['unauthenticated', 'permission_denied'];

export function createQueryClient(auth) {
  async function signOutOnLostAccess(error) {
    if (!LOST_ACCESS_CODES.includes(error.code)) return;
    const message = 'Your session has ended. Sign in again.';
    notifications.show({ id: 'sessionEnded', color: 'red', message });
    await signOut(auth);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: signOutOnLostAccess }),
    mutationCache: new MutationCache({ onError: signOutOnLostAccess }),
    defaultOptions: {
      // By default an offline request waits, and a decision would be sent much later.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  onAuthStateChanged(auth, (user) => {
    if (!user) queryClient.getQueryCache().clear();
  });
  return queryClient;
}
