import { Button, CloseButton, Group, NumberInput, Stack, TextInput } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';

import { ICON_SIZE } from '../theme.js';

function AwardRow({ form, index }) {
  const getInputProps = (field) => form.getInputProps(`awards.${index}.${field}`);
  return (
    <Group gap="sm" align="start" wrap="nowrap" role="group" aria-label={`Award ${index + 1}`}>
      <TextInput label="Competition" flex={1} {...getInputProps('name')} />
      <TextInput label="Level" w={130} {...getInputProps('level')} />
      <NumberInput label="Year" w={90} hideControls {...getInputProps('year')} />
      <CloseButton
        mt={32}
        aria-label="Remove award"
        onClick={() => form.removeListItem('awards', index)}
      />
    </Group>
  );
}

export function AwardFields({ form }) {
  function addAward() {
    form.insertListItem('awards', { name: '', level: '', year: new Date().getFullYear() });
  }
  return (
    <Stack gap="sm">
      {form.values.awards.map((award, index) => (
        <AwardRow key={index} form={form} index={index} />
      ))}
      <Button
        variant="light"
        w="fit-content"
        leftSection={<IconPlus size={ICON_SIZE} />}
        onClick={addAward}
      >
        Add award
      </Button>
    </Stack>
  );
}
