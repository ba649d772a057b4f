import { Keyboard, StyleSheet } from 'react-native';

import { LinkCard } from '../../components/LinkCard.js';
import { StateMessage } from '../../components/StateMessage.js';
import { useBarSearch } from '../../hooks/useBarSearch.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { GUTTER, SPACING } from '../../theme.js';
import { BarResultList } from './BarResultList.js';
import { ResultSortBar } from './ResultSortBar.js';
import { useAddBar } from './useAddBar.js';

const TYPING_DELAY_MS = 150;

/** The results of `search` (from `useSearchState`). `onUseResult` runs when the user opens one. */
export function SearchResults({ search, header, unmatchedBarcode, onBarcodeLinked, onUseResult }) {
  const { filters, hasFilters, sort } = search;
  const query = useDebouncedValue(search.query, TYPING_DELAY_MS);
  const results = useBarSearch({ ...filters, query, sort });
  const openBar = useOpenBar();
  const addBar = useAddBar({ name: query, barcode: unmatchedBarcode });

  function openResult(bar) {
    Keyboard.dismiss();
    onUseResult();
    openBar(bar);
  }

  const addAction = { label: 'Add this bar', icon: 'plus', onPress: addBar };
  const emptyState = hasFilters ? (
    <StateMessage
      isInline
      icon="filter-variant"
      title="No bars match"
      message="Your filters may be hiding it."
      action={{ label: 'Clear filters', onPress: search.clearFilters }}
      secondaryAction={addAction}
    />
  ) : (
    <StateMessage
      isInline
      icon="magnify"
      title="No bars found"
      message="Try the maker's name or fewer words. If it's missing, you can add it."
      action={addAction}
    />
  );
  const footer = query !== '' && !results.fallbackError && (
    <LinkCard
      icon="plus"
      title="Not the bar you're holding?"
      subtitle="Add it to the catalog"
      style={styles.footer}
      onPress={addBar}
    />
  );

  return (
    <BarResultList
      results={results}
      header={
        <>
          {header}
          <ResultSortBar
            results={results}
            hasQuery={search.query !== ''}
            sort={sort}
            onChange={search.setSort}
          />
        </>
      }
      emptyState={emptyState}
      footer={footer || null}
      unmatchedBarcode={unmatchedBarcode}
      onBarcodeLinked={onBarcodeLinked}
      onOpenBar={openResult}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: GUTTER.list, marginTop: SPACING.md },
});
