import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CURATED_ORIGINS } from '../../../functions/shared/origins.js';
import { Chip } from '../../components/Chip.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { formatOrigin } from '../../domain/formatText.js';
import { ChipField } from './ChipField.js';

/** The list is bundled, so origins can be chosen without a connection. */
const OPTIONS = CURATED_ORIGINS.map(formatOrigin).map((label) => ({ value: label, label }));

export function OriginsField({ control }) {
  const { field, fieldState } = useController({ control, name: 'origins' });
  const { value: origins, onChange } = field;
  const [isPicking, setIsPicking] = useState(false);
  const selectedLabels = origins.map(formatOrigin);

  function selectLabels(labels) {
    const candidates = [...origins, ...CURATED_ORIGINS];
    onChange(labels.map((label) => candidates.find((origin) => formatOrigin(origin) === label)));
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <ChipField label="Cacao origins" error={fieldState.error?.message}>
        {selectedLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Remove ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => selectLabels(selectedLabels.filter((other) => other !== label))}
          />
        ))}
        <Chip label="Add origin" icon="plus" onPress={openPicker} />
      </ChipField>
      {isPicking && (
        <PickerSheet
          title="Cacao origins"
          options={OPTIONS}
          selectedValues={selectedLabels}
          isMultiple
          onChange={selectLabels}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
