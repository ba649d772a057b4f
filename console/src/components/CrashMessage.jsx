import { Button } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';

import { StateMessage } from './StateMessage.jsx';

export function CrashMessage() {
  return (
    <StateMessage
      icon={IconAlertTriangle}
      color="red"
      title="This page stopped working"
      text="Everything that you saved is safe."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </StateMessage>
  );
}
