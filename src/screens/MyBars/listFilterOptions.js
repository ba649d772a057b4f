import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { getFlavorLabel } from '../../components/FlavorPill.js';
import { listOriginCountries } from '../../domain/describeBar.js';
import { getRowFlavorTags } from '../../domain/filterCollectionRows.js';
import { formatCount } from '../../domain/formatText.js';

/** The filters that select from a list. `listValues(row)` returns the row's `[value, label]`s. */
export const LIST_FILTERS = [
  {
    name: 'types',
    title: 'Type',
    listValues: ({ bar }) => [[bar.type, BAR_TYPE_LABELS[bar.type]]],
  },
  {
    name: 'countries',
    title: 'Origin',
    listValues: ({ bar }) => listOriginCountries(bar).map((country) => [country, country]),
  },
  {
    name: 'makerIds',
    title: 'Maker',
    listValues: ({ bar }) => (bar.makerId ? [[bar.makerId, bar.makerName]] : []),
  },
  {
    name: 'flavorTags',
    title: 'Flavor',
    listValues: (row) =>
      [...new Set(getRowFlavorTags(row))].map((key) => [key, getFlavorLabel(key)]),
  },
];

/** Returns picker options for the values that occur in `rows`, the most frequent first. */
export function listFilterOptions(filter, rows) {
  const optionsByValue = new Map();
  for (const [value, label] of rows.flatMap(filter.listValues)) {
    const barCount = (optionsByValue.get(value)?.barCount ?? 0) + 1;
    optionsByValue.set(value, { value, label, barCount });
  }
  return [...optionsByValue.values()]
    .sort((left, right) => right.barCount - left.barCount || (left.label < right.label ? -1 : 1))
    .map(({ value, label, barCount }) => ({ value, label, detail: formatCount(barCount, 'bar') }));
}
