import { Badge, Group, Text } from '@mantine/core';

export function Logo() {
  return (
    <Group gap={10} wrap="nowrap" flex="none">
      <img src="logo.svg" alt="" width={28} height={28} />
      <Text ff="heading" fw={600} fz={21}>
        Nibnote
      </Text>
      <Badge visibleFrom="xs">Console</Badge>
    </Group>
  );
}
