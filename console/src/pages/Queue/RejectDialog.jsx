import { Button, Group, Modal, Stack, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { getHotkeyHandler } from '@mantine/hooks';

import { rejectSubmissionSchema } from '../../../../functions/shared/schemas/curationSchemas.js';
import { DialogActions } from '../../components/DialogActions.jsx';
import { findFieldErrors } from '../../domain/findFieldErrors.js';

const noteSchema = rejectSubmissionSchema.pick({ reviewNote: true });

const COMMON_NOTES = {
  'Unreadable photo': 'We could not read the wrapper. Please add a sharper photo of the front.',
  'Wrong barcode': 'This barcode belongs to a different product. Please check the digits.',
  'Not a bar': 'Nibnote lists only chocolate bars, and this looks like another product.',
};

export function RejectDialog({ mutation, onReject, onClose }) {
  const form = useForm({
    initialValues: { reviewNote: '' },
    validate: (values) => findFieldErrors(noteSchema, values),
  });
  const submitNote = form.onSubmit(({ reviewNote }) => {
    if (!mutation.isPending) onReject(reviewNote);
  });
  return (
    <Modal
      opened
      onClose={onClose}
      closeOnClickOutside={!form.isDirty()}
      size={520}
      title="Reject this submission?"
    >
      <Stack component="form" onSubmit={submitNote}>
        <Textarea
          label="Note to the contributor"
          description="They see this note, and can edit the bar and send it again. The photo is deleted."
          data-autofocus
          autosize
          minRows={3}
          onKeyDown={getHotkeyHandler([['mod+Enter', submitNote]])}
          {...form.getInputProps('reviewNote')}
        />
        <Group gap="xs">
          {Object.entries(COMMON_NOTES).map(([label, note]) => (
            <Button
              key={label}
              variant="light"
              size="xs"
              radius="xl"
              onClick={() => form.setFieldValue('reviewNote', note)}
            >
              {label}
            </Button>
          ))}
        </Group>
        <DialogActions mutation={mutation} onCancel={onClose} color="red">
          Reject
        </DialogActions>
      </Stack>
    </Modal>
  );
}
