import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { StorageWriteError } from '../../data/journal/openLocalJournal.js';
import { formatCount } from '../../domain/formatText.js';
import { listUnsyncedEntries } from '../../domain/journalEntries.js';
import { useJournalMutation } from '../../hooks/useJournal.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';

export function GuestJournalNotice() {
  const navigation = useNavigation();
  const { userId } = useViewer();
  if (userId) return null;
  const openSignIn = () => navigation.navigate(ROUTES.signIn, { reason: 'rate' });
  return (
    <Notice
      icon="cellphone"
      message="Kept on this phone only, until you sign in."
      action={{ label: 'Sign in', onPress: openSignIn }}
    />
  );
}

function getSyncErrorMessage(error) {
  if (error instanceof StorageWriteError) {
    return "Can't sync: your phone's storage is full. Free some space.";
  }
  if (error.code === 'unauthenticated') {
    return 'Sign in again to sync. Your changes are safe on this phone.';
  }
  return "Can't sync right now. Your changes are safe on this phone.";
}

export function SyncNotice() {
  const isOnline = useAppStore('connectivity', (state) => state.isOnline);
  const syncError = useAppStore('journal', (state) => state.syncError);
  const sync = useAppStore('journal', (state) => state.sync);
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off-outline"
        message="You're offline. Changes will sync when you reconnect."
      />
    );
  }
  if (!syncError || syncError.code === 'offline') return null;
  return (
    <Notice
      icon="cloud-alert"
      message={getSyncErrorMessage(syncError)}
      action={{ label: 'Retry', onPress: () => sync() }}
    />
  );
}

function selectHasFailedWrites({ journal }) {
  return listUnsyncedEntries(journal).some(({ entry }) => entry.write.errorCode);
}

export function FailedWritesNotice() {
  const hasFailedWrites = useAppStore('journal', selectHasFailedWrites);
  const retry = useJournalMutation('retryFailedWrites');
  if (!hasFailedWrites) return null;
  return (
    <Notice
      isError
      message={
        retry.errorMessage ??
        "Some changes couldn't be saved to your account. They are kept on this phone."
      }
      action={{ label: 'Try again', onPress: () => retry.mutate() }}
    />
  );
}

export function UnreadableRecordsNotice() {
  const unreadableCount = useAppStore('journal', (state) => state.unreadableCount);
  const dismissal = useJournalMutation('dismissUnreadable');
  if (unreadableCount === 0) return null;
  return (
    <Notice
      message={`${formatCount(unreadableCount, 'saved item')} on this phone couldn't be read. Whatever had synced is restored from your account.`}
      action={{ label: 'OK', onPress: () => dismissal.mutate() }}
    />
  );
}
