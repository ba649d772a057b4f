import { Stack, Text, ThemeIcon, Title } from '@mantine/core';

/** An empty or failed state: an icon or illustration, a title, one sentence and at most one action. */
export function StateMessage({ icon: Icon, illustration, title, text, color, children }) {
  return (
    <Stack align="center" gap="xs" py={72} px="lg" ta="center" role="status">
      {illustration ?? (
        <ThemeIcon variant="light" color={color} size={72} radius={36} mb="xs">
          <Icon size={34} stroke={1.5} aria-hidden />
        </ThemeIcon>
      )}
      <Title order={2}>{title}</Title>
      <Text c="dimmed" size="sm" maw={380} mb="xs">
        {text}
      </Text>
      {children}
    </Stack>
  );
}
