import { Box, Center, Stack, Text, Title } from '@mantine/core';

import { WRAPPER_PALETTES } from '../../../../src/colors.js';
import { WRAPPER_PATTERNS } from '../../../../src/components/wrapper/wrapperPatterns.js';
import { Logo } from '../../components/Logo.jsx';
import { WrapperDrawing } from '../../components/WrapperImage.jsx';
import classes from './SignInLayout.module.css';

const ARTWORK_WRAPPERS = [
  { cocoaPercent: 70, designIndex: 1 },
  { cocoaPercent: 72, designIndex: 0 },
  { cocoaPercent: 75, designIndex: 2 },
];

function Artwork() {
  return (
    <Box className={classes.artwork} visibleFrom="md">
      <div className={classes.wrappers}>
        {ARTWORK_WRAPPERS.map(({ cocoaPercent, designIndex }) => (
          <WrapperDrawing
            key={designIndex}
            bar={{ cocoaPercent }}
            height={260}
            design={{
              pattern: WRAPPER_PATTERNS[designIndex],
              palette: WRAPPER_PALETTES[designIndex],
            }}
          />
        ))}
      </div>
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
