import { useController } from 'react-hook-form';

import { BAR_TYPE_LABELS, BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { Chip } from '../../components/Chip.js';
import { ChipField } from './ChipField.js';

export function TypeField({ control }) {
  const { field, fieldState } = useController({ control, name: 'type' });
  const { value, onChange } = field;
  return (
    <ChipField label="Type" role="radiogroup" error={fieldState.error?.message}>
      {BAR_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          aria-checked={type === value}
          label={BAR_TYPE_LABELS[type]}
          icon={type === value ? 'check' : undefined}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipField>
  );
}
