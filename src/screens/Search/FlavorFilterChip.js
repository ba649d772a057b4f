import { useNavigation } from '@react-navigation/native';

import { FLAVOR_FAMILY_LABELS, FLAVOR_TAGS } from '../../../functions/shared/flavorTags.js';
import { MAX_FLAVOR_TAG_COUNT } from '../../../functions/shared/limits.js';
import { Chip } from '../../components/Chip.js';
import { FilterChip, formatSelection } from '../../components/FilterChip.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { ROUTES } from '../../constants/routes.js';
import { useViewer } from '../../hooks/useViewer.js';

const FLAVOR_OPTIONS = FLAVOR_TAGS.map(({ key, label, family }) => ({
  value: key,
  label,
  detail: key === family ? null : FLAVOR_FAMILY_LABELS[family],
}));

export function FlavorFilterChip({ tagKeys, onChange }) {
  const navigation = useNavigation();
  const { isPremium } = useViewer();

  if (!isPremium) {
    return (
      <Chip
        icon="lock-outline"
        label="Flavor"
        aria-label="Flavor, a Premium filter"
        onPress={() => navigation.navigate(ROUTES.paywall, { reason: 'discovery' })}
      />
    );
  }
  return (
    <FilterChip
      title="Flavor"
      selectionLabel={formatSelection('Flavor', FLAVOR_OPTIONS, tagKeys)}
      onClear={() => onChange([])}
      renderSheet={(closeSheet) => (
        <PickerSheet
          isMultiple
          title="Flavor"
          options={FLAVOR_OPTIONS}
          selectedValues={tagKeys}
          onChange={(keys) => onChange(keys.slice(0, MAX_FLAVOR_TAG_COUNT))}
          onClose={closeSheet}
        />
      )}
    />
  );
}
