import { NumberInput, SimpleGrid } from '@mantine/core';

import { NUTRIENTS } from '../domain/describeFacts.js';

export function NutritionFields({ form }) {
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
      {NUTRIENTS.map(({ key, label, unit }) => (
        <NumberInput
          key={key}
          label={`${label} (${unit})`}
          hideControls
          {...form.getInputProps(`nutrition.${key}`)}
        />
      ))}
    </SimpleGrid>
  );
}
