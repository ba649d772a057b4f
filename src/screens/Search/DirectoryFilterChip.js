import { useMemo } from 'react';

import { MAX_FILTER_ID_COUNT } from '../../../functions/shared/schemas/searchSchemas.js';
import { FilterChip, formatSelection } from '../../components/FilterChip.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { DirectoryLoadState } from '../Browse/DirectoryLoadState.js';

function useOptions(kind, queryOptions) {
  const directory = kind.useDirectory(queryOptions);
  const options = useMemo(
    () => (directory.entries ?? []).map(kind.toOption),
    [directory.entries, kind],
  );
  return { directory, options };
}

function DirectoryPickerSheet({ kind, selectedIds, onChange, onClose }) {
  const { directory, options } = useOptions(kind);
  return (
    <PickerSheet
      isMultiple
      isSearchable
      title={kind.title}
      options={options}
      selectedValues={selectedIds}
      renderHeader={() => !directory.entries && <DirectoryLoadState directory={directory} />}
      onChange={(ids) => onChange(ids.slice(0, MAX_FILTER_ID_COUNT))}
      onClose={onClose}
    />
  );
}

/** Filters by the makers or origins of `kind`. The directory loads when its picker first opens. */
export function DirectoryFilterChip({ kind, selectedIds, onChange }) {
  const { options } = useOptions(kind, { enabled: false });
  return (
    <FilterChip
      title={kind.title}
      selectionLabel={formatSelection(kind.title, options, selectedIds)}
      onClear={() => onChange([])}
      renderSheet={(closeSheet) => (
        <DirectoryPickerSheet
          kind={kind}
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
