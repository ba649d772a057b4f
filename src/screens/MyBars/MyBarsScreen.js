import { StyleSheet } from 'react-native';

import { IconAction } from '../../components/IconAction.js';
import { ScanButton } from '../../components/ScanButton.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { TabHeader } from '../../components/TabHeader.js';
import { TopTabs } from '../../components/TopTabs.js';
import { EMPTY_COLLECTION_FILTERS } from '../../domain/filterCollectionRows.js';
import { GUTTER, SPACING } from '../../theme.js';
import { SubmissionList } from '../Submissions/SubmissionList.js';
import { CollectionFilters } from './CollectionFilters.js';
import { CollectionList } from './CollectionList.js';
import { useCollectionView } from './useCollectionView.js';

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'tasted', label: 'Tasted' },
  { value: 'wantToTry', label: 'Want to try' },
  { value: 'submissions', label: 'Submissions' },
];

function HeaderActions({ criteria: { query, filters }, onChange }) {
  return (
    <>
      <IconAction
        icon={query === null ? 'magnify' : 'close'}
        label={query === null ? 'Search My Bars' : 'Close search'}
        onPress={() => onChange({ query: query === null ? '' : null })}
      />
      <IconAction
        icon={filters ? 'filter-variant-remove' : 'filter-variant'}
        label={filters ? 'Clear filters' : 'Filter'}
        onPress={() => onChange({ filters: filters ? null : EMPTY_COLLECTION_FILTERS })}
      />
    </>
  );
}

/**
 * Optional route parameters: `tab: 'submissions'`, or the filters `flavorTag`, `originCountry`,
 * `minCocoaPercent` and `maxCocoaPercent`.
 */
export function MyBarsScreen({ route }) {
  const view = useCollectionView(route.params);
  const { criteria, allRows, changeCriteria } = view;
  const isCollectionTab = criteria.tab !== 'submissions';
  const hasControls = isCollectionTab && allRows.length > 0;

  return (
    <Screen>
      <TabHeader title="My Bars">
        {hasControls && <HeaderActions criteria={criteria} onChange={changeCriteria} />}
      </TabHeader>
      <TopTabs tabs={TABS} value={criteria.tab} onChange={(tab) => changeCriteria({ tab })} />
      {hasControls && criteria.query !== null && (
        <SearchField
          autoFocus
          placeholder="Search bars and notes"
          value={criteria.query}
          onChangeText={(query) => changeCriteria({ query })}
          style={styles.search}
        />
      )}
      {hasControls && criteria.filters && (
        <CollectionFilters
          rows={allRows}
          filters={criteria.filters}
          onChange={(filters) => changeCriteria({ filters })}
        />
      )}
      {isCollectionTab ? <CollectionList view={view} /> : <SubmissionList />}
      <ScanButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER.list, marginTop: SPACING.md },
});
