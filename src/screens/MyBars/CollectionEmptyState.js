import { useNavigation } from '@react-navigation/native';

import { BarRowsSkeleton } from '../../components/BarRow.js';
import { StateMessage } from '../../components/StateMessage.js';
import { ROUTES } from '../../constants/routes.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { JournalLoadError } from './JournalLoadError.js';

const EMPTY_TAB_TEXTS = {
  tasted: {
    icon: 'star-outline',
    title: 'Nothing tasted yet',
    message: 'Rate a bar and it will show up here.',
  },
  wantToTry: {
    icon: 'bookmark-outline',
    title: 'Nothing to try yet',
    message: "Save a bar you haven't tasted and it will show up here.",
  },
};

const selectHasSynced = ({ journal }) => journal.sync.has('cursor');

/** Explains why the list of `view` (from `useCollectionView`) has no rows. */
export function CollectionEmptyState({ view }) {
  const navigation = useNavigation();
  const { userId } = useViewer();
  const status = useAppStore('journal', (state) => state.status);
  const syncError = useAppStore('journal', (state) => state.syncError);
  const hasSynced = useAppStore('journal', selectHasSynced);
  const { tab, query, filters } = view.criteria;
  const searchAction = { label: 'Search bars', onPress: () => navigation.navigate(ROUTES.search) };

  if (status === 'failed') return <JournalLoadError />;
  if (view.allRows.length > 0 && (query || filters)) {
    const clearAction = {
      label: 'Show all',
      mode: 'tonal',
      onPress: () => view.changeCriteria({ tab: 'all', query: null, filters: null }),
    };
    return (
      <StateMessage
        isInline
        icon="magnify"
        title="No bars match"
        message="Try other words or fewer filters."
        action={clearAction}
      />
    );
  }
  if (view.allRows.length > 0) {
    return <StateMessage isInline {...EMPTY_TAB_TEXTS[tab]} action={searchAction} />;
  }

  // Before the first sync an empty list would wrongly suggest that the user's bars are gone.
  const isAwaitingSync = Boolean(userId) && !hasSynced;
  if (status === 'loading' || (isAwaitingSync && !syncError)) return <BarRowsSkeleton />;
  if (isAwaitingSync) {
    return (
      <StateMessage
        isInline
        icon="cloud-off-outline"
        title="Not synced yet"
        message="Your bars will appear here once this phone has synced."
      />
    );
  }
  const signInAction = {
    label: 'Sign in',
    onPress: () => navigation.navigate(ROUTES.signIn, { reason: 'journal' }),
  };
  return (
    <StateMessage
      isInline
      icon="bookmark-outline"
      title="No bars yet"
      message="Scan or search to start your collection."
      action={searchAction}
      secondaryAction={userId ? undefined : signInAction}
    />
  );
}
