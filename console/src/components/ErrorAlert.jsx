import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';

import { describeError } from '../domain/describeError.js';

export function ErrorAlert({ error }) {
  if (!error) return null;
  return (
    <Alert color="red" py="sm" icon={<IconAlertCircle />}>
      {describeError(error)}
    </Alert>
  );
}
