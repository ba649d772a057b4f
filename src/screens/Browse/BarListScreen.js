import { BAR_TYPE_LABELS, BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { TopTabs } from '../../components/TopTabs.js';
import { COCOA_RANGES, formatCocoaRange } from '../../domain/cocoaRanges.js';
import { BrowseList } from './BrowseList.js';

/** A list whose filters equal those of a tab shows the other tabs of that group as well. */
const TAB_GROUPS = [
  {
    title: 'By type',
    getTabLabel: ({ type }) => BAR_TYPE_LABELS[type],
    tabFilters: BAR_TYPES.map((type) => ({ type })),
  },
  { title: 'By cocoa %', getTabLabel: formatCocoaRange, tabFilters: COCOA_RANGES },
];

function findTabIndex({ tabFilters, getTabLabel }, filters) {
  return tabFilters.findIndex((tab) => getTabLabel(tab) === getTabLabel(filters));
}

/** Route params: `title?`, `sort?` and the filters of `searchBars`. */
export function BarListScreen({ navigation, route }) {
  const { title, sort, ...filters } = route.params;
  const group = TAB_GROUPS.find((tabGroup) => findTabIndex(tabGroup, filters) >= 0);
  return (
    <Screen>
      <ScreenHeader title={title ?? group?.title} />
      {group && (
        <TopTabs
          tabs={group.tabFilters.map((tab, value) => ({ value, label: group.getTabLabel(tab) }))}
          value={findTabIndex(group, filters)}
          onChange={(tabIndex) => navigation.setParams(group.tabFilters[tabIndex])}
        />
      )}
      <BrowseList filters={filters} initialSort={sort} />
    </Screen>
  );
}
