import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice.js';
import { SCAN_BUTTON_CLEARANCE } from '../../components/ScanButton.js';
import { SortBar } from '../../components/SortBar.js';
import { formatCount } from '../../domain/formatText.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { GUTTER, SPACING } from '../../theme.js';
import { TasteProfileCard } from '../TasteProfile/TasteProfileCard.js';
import { BarRemovalDialog } from './BarRemovalDialog.js';
import { CollectionEmptyState } from './CollectionEmptyState.js';
import { CollectionRow } from './CollectionRow.js';
import {
  FailedWritesNotice,
  GuestJournalNotice,
  SyncNotice,
  UnreadableRecordsNotice,
} from './JournalNotices.js';
import { useBarRemoval } from './useBarRemoval.js';
import { SORT_OPTIONS } from './useCollectionView.js';

function CollectionHeader({ view }) {
  const { userId } = useViewer();
  const { criteria, allRows, rows } = view;
  const isNarrowed = criteria.query !== null || criteria.filters !== null;
  return (
    <>
      <View style={styles.cards}>
        {userId && <SyncNotice />}
        <FailedWritesNotice />
        <UnreadableRecordsNotice />
        {allRows.length > 0 && <GuestJournalNotice />}
        {allRows.length > 0 && !isNarrowed && <TasteProfileCard />}
      </View>
      {rows.length > 0 && (
        <SortBar
          summary={formatCount(rows.length, 'bar')}
          options={SORT_OPTIONS}
          value={view.sortValue}
          onChange={view.setSortValue}
        />
      )}
    </>
  );
}

export function CollectionList({ view }) {
  const openBar = useOpenBar();
  const removal = useBarRemoval();
  const refreshControl = usePullToRefresh(useAppStore('journal', (state) => state.sync));
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [view.criteria, view.sortValue]);

  return (
    <>
      {removal.errorMessage && (
        <Notice isError message={removal.errorMessage} style={styles.error} />
      )}
      <FlashList
        ref={listRef}
        data={view.rows}
        keyExtractor={({ bar }) => bar.id}
        renderItem={({ item: { bar, latestTasting, syncState } }) => (
          <CollectionRow
            bar={bar}
            latestTasting={latestTasting}
            syncState={syncState}
            onPress={openBar}
            onRemove={removal.requestRemoval}
          />
        )}
        ListHeaderComponent={<CollectionHeader view={view} />}
        ListEmptyComponent={<CollectionEmptyState view={view} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <BarRemovalDialog removal={removal} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCAN_BUTTON_CLEARANCE },
  cards: { gap: SPACING.sm, paddingHorizontal: GUTTER.list, paddingTop: SPACING.md },
  error: { marginHorizontal: GUTTER.list, marginTop: SPACING.sm },
});
