import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { SPACING } from '../../theme.js';
import { LIST_FILTERS, listFilterOptions } from './listFilterOptions.js';

const RATING_OPTIONS = [
  { value: null, label: 'Any rating' },
  { value: 5, label: '5 stars' },
  ...[4.5, 4, 3.5, 3, 2].map((value) => ({ value, label: `${value} stars and up` })),
];

function PickerChip({ title, selectionLabel, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={selectionLabel ?? title}
        aria-label={selectionLabel ? `${title}: ${selectionLabel}` : title}
        isSelected={Boolean(selectionLabel)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet title={title} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </>
  );
}

function formatSelection(filter, options, values) {
  if (values.length === 0) return null;
  const onlyOption = values.length === 1 && options.find(({ value }) => value === values[0]);
  return onlyOption ? onlyOption.label : `${filter.title} · ${values.length}`;
}

function ListFilterChip({ filter, rows, values, onChange }) {
  const options = useMemo(() => listFilterOptions(filter, rows), [filter, rows]);
  return (
    <PickerChip
      isMultiple
      title={filter.title}
      selectionLabel={formatSelection(filter, options, values)}
      options={options}
      selectedValues={values}
      onChange={onChange}
    />
  );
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
        selectionLabel={minRating && RATING_OPTIONS.find(({ value }) => value === minRating)?.label}
        options={RATING_OPTIONS}
        selectedValues={[minRating]}
        onChange={([value]) => changeFilter('minRating', value)}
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
