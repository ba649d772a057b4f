import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FilterChip, formatSelection } from '../../components/FilterChip.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { SPACING } from '../../theme.js';
import { LIST_FILTERS, listFilterOptions } from './listFilterOptions.js';

const RATING_OPTIONS = [
  { value: 5, label: '5 stars' },
  ...[4.5, 4, 3.5, 3, 2].map((value) => ({ value, label: `${value} stars and up` })),
];

function PickerChip({ title, options, values, isMultiple, onChange }) {
  return (
    <FilterChip
      title={title}
      selectionLabel={formatSelection(title, options, values)}
      onClear={() => onChange([])}
      renderSheet={(closeSheet) => (
        <PickerSheet
          title={title}
          options={options}
          selectedValues={values}
          isMultiple={isMultiple}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function ListFilterChip({ filter, rows, ...props }) {
  const options = useMemo(() => listFilterOptions(filter, rows), [filter, rows]);
  return <PickerChip isMultiple title={filter.title} options={options} {...props} />;
}

/** The filter chips of My Bars. `rows` is the whole collection, which supplies the options. */
export function CollectionFilters({ rows, filters, onChange }) {
  const { minRating, cocoaRange, isBuyAgain } = filters;
  const changeFilter = (name, value) => onChange({ ...filters, [name]: value });

  return (
    <ChipRow isScrollable style={styles.chips}>
      {cocoaRange && (
        <Chip
          isSelected
          label={`${cocoaRange.min}–${cocoaRange.max}% cocoa`}
          trailingIcon="close"
          onPress={() => changeFilter('cocoaRange', null)}
        />
      )}
      {LIST_FILTERS.map((filter) => (
        <ListFilterChip
          key={filter.name}
          filter={filter}
          rows={rows}
          values={filters[filter.name]}
          onChange={(values) => changeFilter(filter.name, values)}
        />
      ))}
      <PickerChip
        title="Rating"
        options={RATING_OPTIONS}
        values={minRating === null ? [] : [minRating]}
        onChange={([value]) => changeFilter('minRating', value ?? null)}
      />
      <Chip
        label="Would buy again"
        isSelected={isBuyAgain}
        icon={isBuyAgain ? 'check' : undefined}
        onPress={() => changeFilter('isBuyAgain', !isBuyAgain)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: SPACING.sm } });
