import { Skeleton, Stack } from '@mantine/core';

import classes from './Queue.module.css';

const FIELD_COUNT = 6;

export function ReviewSkeleton() {
  return (
    <div className={classes.columns} role="progressbar" aria-label="Loading">
      <Stack gap="xs" className={classes.heading}>
        <Skeleton h={32} w="40%" />
        <Skeleton h={18} w="25%" />
      </Stack>
      <Skeleton h={420} radius="lg" />
      <Stack gap={32}>
        {Array.from({ length: FIELD_COUNT }, (unused, index) => (
          <Skeleton key={index} h={40} />
        ))}
      </Stack>
      <Skeleton h={200} radius="lg" />
    </div>
  );
}
