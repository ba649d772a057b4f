import {
  CloseButton,
  ColorSwatch,
  Group,
  Select,
  Slider,
  Stack,
  Switch,
  TagsInput,
  Text,
} from '@mantine/core';

import {
  estimateFlavorWheel,
  MAX_FLAVOR_INTENSITY,
} from '../../../functions/shared/flavorNotes.js';
import { FLAVOR_TAGS, getFlavorTag } from '../../../functions/shared/flavorTags.js';
import { FLAVOR_FAMILY_COLORS } from '../../../src/colors.js';

const NEW_FLAVOR_INTENSITY = 3;

function WheelRow({ form, index, spoke: { tag, intensity }, isEditable }) {
  const { label, family } = getFlavorTag(tag);
  const color = FLAVOR_FAMILY_COLORS[family];
  return (
    <Group gap="sm" wrap="nowrap" h={28}>
      <ColorSwatch color={color} size={10} withShadow={false} />
      <Text size="sm" w={120}>
        {label}
      </Text>
      <Slider
        flex={1}
        color={color}
        max={MAX_FLAVOR_INTENSITY}
        label={null}
        thumbLabel={`${label} intensity`}
        disabled={!isEditable}
        value={intensity}
        onChange={(value) => form.setFieldValue(`curatedFlavorWheel.${index}.intensity`, value)}
      />
      <Text size="sm" c="dimmed" w={44} ta="right">
        {intensity} of {MAX_FLAVOR_INTENSITY}
      </Text>
      {isEditable && (
        <CloseButton
          aria-label={`Remove ${label}`}
          onClick={() => form.removeListItem('curatedFlavorWheel', index)}
        />
      )}
    </Group>
  );
}

function FlavorSelect({ form }) {
  const usedTags = form.values.curatedFlavorWheel.map(({ tag }) => tag);
  const options = FLAVOR_TAGS.filter(({ key }) => !usedTags.includes(key)).map(
    ({ key, label }) => ({ value: key, label }),
  );
  return (
    <Select
      // Remounting clears the search text.
      key={usedTags.length}
      aria-label="Add a flavor"
      placeholder="Add a flavor"
      searchable
      maw={260}
      data={options}
      error={form.errors.curatedFlavorWheel}
      onOptionSubmit={(tag) =>
        form.insertListItem('curatedFlavorWheel', { tag, intensity: NEW_FLAVOR_INTENSITY })
      }
    />
  );
}

export function FlavorFields({ form }) {
  const { curatedFlavorWheel, flavorNotes } = form.values;
  const isCurated = curatedFlavorWheel !== null;
  const wheel = curatedFlavorWheel ?? estimateFlavorWheel(flavorNotes);
  return (
    <Stack gap="sm">
      <TagsInput label="Flavor notes" {...form.getInputProps('flavorNotes')} />
      <Switch
        my={4}
        label="Set the flavor wheel myself"
        description="Otherwise it is estimated from the flavor notes."
        checked={isCurated}
        onChange={() => form.setFieldValue('curatedFlavorWheel', isCurated ? null : wheel)}
      />
      {wheel.map((spoke, index) => (
        <WheelRow key={spoke.tag} form={form} index={index} spoke={spoke} isEditable={isCurated} />
      ))}
      {isCurated && <FlavorSelect form={form} />}
    </Stack>
  );
}
