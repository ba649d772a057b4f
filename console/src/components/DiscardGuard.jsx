import { Button, Group, Modal, Text } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before a navigation or a reload while `hasEdits()` is true. */
export function DiscardGuard({ hasEdits }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasEdits(),
  );
  useBeforeUnload((event) => {
    if (hasEdits()) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;
  return (
    <Modal opened onClose={() => blocker.reset()} title="Discard your edits?">
      <Text size="sm" c="dimmed">
        The changes that you made on this page are not saved.
      </Text>
      <Group justify="end" gap="sm" mt="lg">
        <Button variant="default" data-autofocus onClick={() => blocker.reset()}>
          Keep editing
        </Button>
        <Button color="red" onClick={() => blocker.proceed()}>
          Discard
        </Button>
      </Group>
    </Modal>
  );
}
