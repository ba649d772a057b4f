import { Autocomplete, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { makerFieldsSchema } from '../../../../functions/shared/schemas/curationSchemas.js';
import { formatCount } from '../../../../src/domain/formatText.js';
import { DialogActions } from '../../components/DialogActions.jsx';
import { useApiMutation } from '../../data/useApiMutation.js';
import { findFieldErrors } from '../../domain/findFieldErrors.js';

function toMakerFields({ name, country }) {
  return { name, country: country.trim() || null };
}

export function EditMakerDialog({ maker, makers, onClose }) {
  const form = useForm({
    initialValues: { name: maker.name, country: maker.country ?? '' },
    validate: (values) => findFieldErrors(makerFieldsSchema, toMakerFields(values)),
    transformValues: toMakerFields,
  });
  const update = useApiMutation('updateMaker', {
    describeSuccess: (response) => `Saved “${response.maker.name}”`,
    onSuccess: onClose,
  });
  const countries = [...new Set(makers.map(({ country }) => country).filter(Boolean))].sort();
  return (
    <Modal opened onClose={onClose} closeOnClickOutside={!form.isDirty()} title="Edit maker">
      <Stack
        component="form"
        onSubmit={form.onSubmit((fields) => update.mutate({ makerId: maker.id, ...fields }))}
      >
        <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
        <Autocomplete label="Country" data={countries} {...form.getInputProps('country')} />
        <Text size="sm" c="dimmed">
          This changes {formatCount(maker.barCount, 'bar')}, and later imports too.
        </Text>
        <DialogActions mutation={update} onCancel={onClose}>
          Save
        </DialogActions>
      </Stack>
    </Modal>
  );
}
