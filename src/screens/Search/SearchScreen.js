import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseBarcode } from '../../../functions/shared/barcode.js';
import { IconAction } from '../../components/IconAction.js';
import { LinkCard } from '../../components/LinkCard.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { ROUTES } from '../../constants/routes.js';
import { GUTTER, HEADER_HEIGHT, SPACING } from '../../theme.js';
import { BrowseEntries } from './BrowseEntries.js';
import { SearchFilters } from './SearchFilters.js';
import { SearchResults } from './SearchResults.js';
import { useRecentSearches } from './useRecentSearches.js';
import { useSearchState } from './useSearchState.js';

/** Route params: `unmatchedBarcode`, a scanned code that the user can link to a result. */
export function SearchScreen({ navigation, route }) {
  const unmatchedBarcode = route.params?.unmatchedBarcode;
  const search = useSearchState();
  const recentSearches = useRecentSearches();
  const [areFiltersExpanded, setAreFiltersExpanded] = useState(false);
  const saveQuery = () => recentSearches.addQuery(search.query);
  const dismissBarcode = () => navigation.setParams({ unmatchedBarcode: undefined });

  const barcodeNotice = Boolean(unmatchedBarcode) && (
    <Notice
      icon="barcode"
      message="Find the bar you scanned to link its barcode."
      action={{ label: 'Dismiss', onPress: dismissBarcode }}
      style={styles.inset}
    />
  );

  function renderContent() {
    const contentProps = { header: barcodeNotice, unmatchedBarcode };
    if (parseBarcode(search.query).status === 'valid') {
      return (
        <LinkCard
          icon="barcode-scan"
          title="Look up this barcode"
          subtitle="Counts as one of today's scans"
          style={styles.inset}
          onPress={() => navigation.navigate(ROUTES.scanner, { barcode: search.query })}
        />
      );
    }
    if (search.query !== '' || search.hasFilters) {
      return (
        <SearchResults
          search={search}
          onBarcodeLinked={dismissBarcode}
          onUseResult={saveQuery}
          {...contentProps}
        />
      );
    }
    return (
      <BrowseEntries
        recentSearches={recentSearches}
        onSelectQuery={search.setText}
        {...contentProps}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <SearchField
          placeholder="Search bars"
          value={search.text}
          onChangeText={search.setText}
          onSubmitEditing={saveQuery}
          style={styles.field}
        />
        <IconAction
          icon={areFiltersExpanded ? 'chevron-up' : 'filter-variant'}
          label="All filters"
          aria-expanded={areFiltersExpanded}
          tone="primary"
          onPress={() => setAreFiltersExpanded(!areFiltersExpanded)}
        />
      </View>
      <SearchFilters search={search} isExpanded={areFiltersExpanded} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: GUTTER.list,
    paddingRight: SPACING.xs,
  },
  field: { flex: 1 },
  inset: { marginHorizontal: GUTTER.list, marginTop: SPACING.sm },
});
