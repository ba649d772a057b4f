import { StyleSheet } from 'react-native';

import { BAR_TYPE_LABELS, BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FilterChip } from '../../components/FilterChip.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { formatCocoaRange } from '../../domain/cocoaRanges.js';
import { GUTTER, SPACING } from '../../theme.js';
import { MAKER_DIRECTORY, ORIGIN_DIRECTORY } from '../Browse/directoryKinds.js';
import { CocoaRangeSheet } from './CocoaRangeSheet.js';
import { DirectoryFilterChip } from './DirectoryFilterChip.js';
import { FlavorFilterChip } from './FlavorFilterChip.js';

const TYPE_OPTIONS = BAR_TYPES.map((type) => ({ value: type, label: BAR_TYPE_LABELS[type] }));

/** The filter chips: one scrolling line, or all of them at once when `isExpanded`. */
export function SearchFilters({ search, isExpanded }) {
  const { filters, changeFilters } = search;
  return (
    <ChipRow isScrollable={!isExpanded} style={isExpanded && styles.expanded}>
      <FilterChip
        title="Type"
        selectionLabel={BAR_TYPE_LABELS[filters.type]}
        onClear={() => changeFilters({ type: undefined })}
        renderSheet={(closeSheet) => (
          <PickerSheet
            title="Type"
            options={TYPE_OPTIONS}
            selectedValues={[filters.type]}
            onChange={([type]) => changeFilters({ type })}
            onClose={closeSheet}
          />
        )}
      />
      <FilterChip
        title="Cocoa %"
        selectionLabel={formatCocoaRange(filters)}
        onClear={() => changeFilters({ minCocoaPercent: undefined, maxCocoaPercent: undefined })}
        renderSheet={(closeSheet) => (
          <CocoaRangeSheet range={filters} onChange={changeFilters} onClose={closeSheet} />
        )}
      />
      <DirectoryFilterChip
        kind={ORIGIN_DIRECTORY}
        selectedIds={filters.originIds}
        onChange={(originIds) => changeFilters({ originIds })}
      />
      <DirectoryFilterChip
        kind={MAKER_DIRECTORY}
        selectedIds={filters.makerIds}
        onChange={(makerIds) => changeFilters({ makerIds })}
      />
      <FlavorFilterChip
        tagKeys={filters.flavorTags}
        onChange={(flavorTags) => changeFilters({ flavorTags })}
      />
      {search.hasFilters && <Chip label="Clear all" onPress={search.clearFilters} />}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingHorizontal: GUTTER.list, paddingVertical: SPACING.xs },
});
