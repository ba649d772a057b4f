import { Button, Group, Skeleton, Stack } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';

import { describeError } from '../domain/describeError.js';
import { StateMessage } from './StateMessage.jsx';

const SKELETON_ROW_COUNT = 7;

export function RowsSkeleton() {
  return (
    <Stack p="md" gap="lg" role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_ROW_COUNT }, (unused, index) => (
        <Group key={index} wrap="nowrap">
          <Skeleton w={44} h={52} flex="none" />
          <Stack gap="xs" flex={1}>
            <Skeleton h={12} w="55%" />
            <Skeleton h={10} w="35%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}

/** Renders `children(query.data)`. Loaded data stays when a refetch fails, and so do edits. */
export function QueryState({ query, skeleton = <RowsSkeleton />, children }) {
  if (query.data) return children(query.data);
  if (!query.error) return skeleton;
  return (
    <StateMessage
      icon={IconAlertTriangle}
      color="red"
      title="Could not load this"
      text={describeError(query.error)}
    >
      <Button variant="light" loading={query.isFetching} onClick={() => query.refetch()}>
        Retry
      </Button>
    </StateMessage>
  );
}
