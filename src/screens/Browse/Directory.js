import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeText } from '../../../functions/shared/normalizeText.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { SortBar } from '../../components/SortBar.js';
import { StateMessage } from '../../components/StateMessage.js';
import { formatCount } from '../../domain/formatText.js';
import { GUTTER, SPACING } from '../../theme.js';
import { useAddBar } from '../Search/useAddBar.js';
import { useResultListProps } from '../Search/useResultListProps.js';
import { DirectoryLoadState } from './DirectoryLoadState.js';
import { DirectoryRow } from './DirectoryRow.js';

const SORT_OPTIONS = [
  { value: 'name', label: 'A to Z' },
  { value: 'barCount', label: 'Most bars' },
];

/** The server sends `entries` by name. A region is listed only when it matches the typed `text`. */
function useVisibleEntries(entries, { text, sort }) {
  const searchableEntries = useMemo(
    () =>
      (entries ?? []).map((entry) => ({
        ...entry,
        searchText: normalizeText([entry.name, entry.region, entry.country].join(' ')),
      })),
    [entries],
  );
  const query = normalizeText(text.trim());
  const visibleEntries = searchableEntries.filter((entry) =>
    query === '' ? !entry.region : entry.searchText.includes(query),
  );
  if (sort === 'barCount') visibleEntries.sort((first, second) => second.barCount - first.barCount);
  return visibleEntries;
}

/** A screen that lists the makers or origins of `kind`, and calls `onSelect(id)`. */
export function Directory({ kind, initialSort, onSelect }) {
  const directory = kind.useDirectory();
  const addBar = useAddBar();
  const [text, setText] = useState('');
  const [sort, setSort] = useState(initialSort);
  const entries = useVisibleEntries(directory.entries, { text, sort });
  const listProps = useResultListProps({ resetKey: `${sort}/${text}`, refresh: directory.refetch });

  const header = entries.length > 0 && (
    <>
      <SortBar
        summary={formatCount(entries.length, kind.noun)}
        options={SORT_OPTIONS}
        value={sort}
        onChange={setSort}
      />
      <OfflineNotice
        subject="the saved list"
        error={directory.error}
        onRetry={directory.refetch}
        style={styles.inset}
      />
    </>
  );
  const emptyState = directory.entries ? (
    <StateMessage
      isInline
      icon="magnify"
      title={`No ${kind.noun}s found`}
      message="Check the spelling, or add the first of their bars."
      action={{ label: 'Add a bar', icon: 'plus', onPress: addBar }}
    />
  ) : (
    <DirectoryLoadState directory={directory} style={styles.inset} />
  );

  return (
    <Screen>
      <ScreenHeader title={`${kind.title}s`} />
      <SearchField
        placeholder={`Search ${kind.noun}s`}
        value={text}
        onChangeText={setText}
        style={styles.inset}
      />
      <FlashList
        {...listProps}
        data={entries}
        renderItem={({ item }) => (
          <DirectoryRow option={kind.toOption(item)} onPress={() => onSelect(item.id)} />
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: GUTTER.list, marginBottom: SPACING.xs },
});
