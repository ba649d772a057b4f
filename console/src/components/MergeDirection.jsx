import { ActionIcon, Group, Paper, Text, Tooltip } from '@mantine/core';
import { IconArrowRight, IconArrowsExchange } from '@tabler/icons-react';

function MergeSide({ label, background, children }) {
  return (
    <Paper withBorder p="sm" flex={1} miw={0} bg={background} style={{ alignSelf: 'stretch' }}>
      <Text size="xs" fw={600} c="dimmed" mb={6}>
        {label}
      </Text>
      {children}
    </Paper>
  );
}

/** Shows which of two elements remains after a merge. `onSwap` is optional. */
export function MergeDirection({ duplicate, survivor, onSwap }) {
  return (
    <Group gap="xs" wrap="nowrap">
      <MergeSide label="Duplicate">{duplicate}</MergeSide>
      {onSwap ? (
        <Tooltip label="Swap">
          <ActionIcon variant="light" radius="xl" size="lg" aria-label="Swap" onClick={onSwap}>
            <IconArrowsExchange size={20} />
          </ActionIcon>
        </Tooltip>
      ) : (
        <IconArrowRight size={20} aria-hidden />
      )}
      <MergeSide label="Stays in the catalog" background="var(--color-surface)">
        {survivor}
      </MergeSide>
    </Group>
  );
}
