import { Container, Group, Stack, Text, Title } from '@mantine/core';

export function Page({ title, description, controls, children }) {
  return (
    <Container size={1180} py="xl" px="lg">
      <title>{`${title} · Nibnote console`}</title>
      <Stack gap="lg">
        <div>
          <Title order={1}>{title}</Title>
          <Text c="dimmed" size="sm" mt={4}>
            {description}
          </Text>
        </div>
        {controls && <Group gap="sm">{controls}</Group>}
        {children}
      </Stack>
    </Container>
  );
}
