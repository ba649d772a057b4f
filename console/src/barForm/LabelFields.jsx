import {
  Autocomplete,
  Group,
  Input,
  NumberInput,
  SegmentedControl,
  Stack,
  TagsInput,
  Textarea,
  TextInput,
} from '@mantine/core';

import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';
import { useMakers, useOrigins } from '../data/useDirectories.js';
import { formatOriginOption } from './barFormValues.js';

const MAX_SUGGESTION_COUNT = 8;
export const TYPE_OPTIONS = Object.entries(BAR_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

function MakerInput({ form }) {
  const makers = useMakers().data?.makers;
  const makerNames = [...new Set(makers?.map((maker) => maker.name))];
  const toKey = (name) => splitWords(name).join('');
  const typedKey = toKey(form.values.makerName);
  const isNew = makers && typedKey && !makerNames.some((name) => toKey(name) === typedKey);
  return (
    <Autocomplete
      label="Maker"
      description={isNew && 'This adds a new maker to the catalog.'}
      data={makerNames}
      limit={MAX_SUGGESTION_COUNT}
      {...form.getInputProps('makerName')}
    />
  );
}

function OriginsInput({ form }) {
  const origins = useOrigins().data?.origins ?? [];
  return (
    <TagsInput
      label="Origins"
      placeholder={form.values.origins.length === 0 ? 'Country / Region' : undefined}
      data={[...new Set(origins.map(formatOriginOption))]}
      limit={MAX_SUGGESTION_COUNT}
      splitChars={[';']}
      {...form.getInputProps('origins')}
    />
  );
}

export function BarcodesInput({ form, label = 'Barcodes' }) {
  return <TagsInput label={label} inputMode="numeric" {...form.getInputProps('barcodes')} />;
}

/** The facts that a wrapper prints. */
export function LabelFields({ form }) {
  return (
    <Stack gap="sm">
      <TextInput label="Name" {...form.getInputProps('name')} />
      <MakerInput form={form} />
      <Group gap="sm" align="start">
        <Input.Wrapper label="Type" labelElement="div" flex={1} miw={220}>
          <SegmentedControl
            aria-label="Type"
            fullWidth
            data={TYPE_OPTIONS}
            {...form.getInputProps('type')}
          />
        </Input.Wrapper>
        <NumberInput label="Cocoa %" w={112} hideControls {...form.getInputProps('cocoaPercent')} />
      </Group>
      <OriginsInput form={form} />
      <BarcodesInput form={form} />
      <Textarea
        label="Ingredients"
        description="One on each line, in the order of the label."
        autosize
        minRows={3}
        maxRows={12}
        {...form.getInputProps('ingredients')}
      />
      <Textarea label="Allergen statement" autosize {...form.getInputProps('allergenStatement')} />
    </Stack>
  );
}
