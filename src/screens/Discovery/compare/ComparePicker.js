import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { BarRowsSkeleton } from '../../../components/BarRow.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { SearchField } from '../../../components/SearchField.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { useApiQuery } from '../../../hooks/useApiQuery.js';
import { useBar } from '../../../hooks/useBar.js';
import { useBarSearch } from '../../../hooks/useBarSearch.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { GUTTER, SPACING } from '../../../theme.js';
import { SuggestionList } from '../SuggestionList.js';

const SEARCH_DELAY_MS = 150;

/** Returns the bars that match `query`, or the bars similar to `barId` while it is empty. */
function useCandidates(barId, query) {
  const similarQuery = useApiQuery('getSimilarBars', { barId });
  const searchQuery = useBarSearch({ query }, { enabled: query !== '' });
  if (query === '') return { ...similarQuery, candidates: similarQuery.data?.similarBars };
  const otherBars = searchQuery.bars?.filter((bar) => bar.id !== barId);
  return { ...searchQuery, candidates: otherBars?.map((bar) => ({ bar })) };
}

function CandidateList({ barId, query, onSelect }) {
  const { summary } = useBar(barId);
  const { candidates, resultKey, error, refetch } = useCandidates(barId, query);

  if (!candidates && error)
    return <ErrorState title="Couldn't load bars" error={error} onRetry={refetch} />;
  if (!candidates) return <BarRowsSkeleton />;
  if (candidates.length === 0) {
    return query === '' ? (
      <StateMessage icon="magnify" title="Pick a second bar" message="Search by name or maker." />
    ) : (
      <StateMessage icon="magnify" title="No other bar matches" message="Try the maker's name." />
    );
  }
  return (
    <SuggestionList
      key={resultKey}
      suggestions={candidates}
      onPressBar={onSelect}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <AppText role="heading" variant="titleLarge" style={styles.heading}>
          Compare {summary?.name} with
        </AppText>
      }
    />
  );
}

export function ComparePicker({ barId, onSelect }) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <View style={styles.picker}>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder="Search any bar"
        style={styles.field}
      />
      <CandidateList barId={barId} query={query} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  field: { marginHorizontal: GUTTER.list, marginBottom: SPACING.sm },
  heading: { paddingHorizontal: GUTTER.list, paddingVertical: SPACING.sm },
});
