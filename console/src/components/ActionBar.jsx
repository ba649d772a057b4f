import { Group, Stack, Text } from '@mantine/core';

import classes from './ActionBar.module.css';
import { ErrorAlert } from './ErrorAlert.jsx';

/** Keeps the main actions of a page, and their error, at the bottom of the window. */
export function ActionBar({ status, error, maxWidth, children }) {
  return (
    <div className={classes.bar}>
      <Stack gap="sm" maw={maxWidth} mx="auto">
        <ErrorAlert error={error} />
        <Group gap="sm" justify="end">
          <Text size="sm" c="dimmed" flex={1} visibleFrom="sm">
            {status}
          </Text>
          {children}
        </Group>
      </Stack>
    </div>
  );
}
