import { Button, Group } from '@mantine/core';

import { ErrorAlert } from './ErrorAlert.jsx';

/** The end of a dialog's form: the error of `mutation`, Cancel and the submit button. */
export function DialogActions({ mutation, onCancel, ...submitProps }) {
  return (
    <>
      <ErrorAlert error={mutation.error} />
      <Group justify="end" gap="sm">
        <Button variant="default" onClick={onCancel}>
          Cancel
        </Button>
        <Button type="submit" loading={mutation.isPending} {...submitProps} />
      </Group>
    </>
  );
}
