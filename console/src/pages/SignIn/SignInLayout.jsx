import { Box, Center, Stack, Text, Title } from '@mantine/core';

import { Logo } from '../../components/Logo.jsx';
import { WrapperFan } from '../../components/WrapperFan.jsx';
import classes from './SignInLayout.module.css';

function Artwork() {
  return (
    <Box className={classes.artwork} visibleFrom="md">
      <WrapperFan height={260} />
      <Text ff="heading" fw={600} fz={28} lh={1.25} maw={380}>
        Every bar you approve makes the next scan succeed
      </Text>
    </Box>
  );
}

export function SignInLayout({ title, children }) {
  return (
    <main className={classes.page}>
      <title>{`${title} · Nibnote console`}</title>
      <Center flex={1} p="lg">
        <Stack w="100%" maw={360}>
          <Logo />
          <Title order={1} mt="lg">
            {title}
          </Title>
          {children}
        </Stack>
      </Center>
      <Artwork />
    </main>
  );
}
