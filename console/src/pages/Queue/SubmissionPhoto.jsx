import { Anchor, Box, Group, Stack, Switch, Text } from '@mantine/core';

import { WrapperImage } from '../../components/WrapperImage.jsx';

const PHOTO_HEIGHT = 420;

function PhotoControls({ imageUrl, form, isEditable }) {
  const isPublished = form.values.imageUrl !== '';
  return (
    <Group justify="space-between" gap="xs">
      {isEditable && (
        <Switch
          label="Publish photo"
          checked={isPublished}
          onChange={() => form.setFieldValue('imageUrl', isPublished ? '' : imageUrl)}
        />
      )}
      <Anchor href={imageUrl} target="_blank" rel="noreferrer" size="sm" fw={500}>
        Full size
      </Anchor>
    </Group>
  );
}

export function SubmissionPhoto({ bar, form, isEditable }) {
  const isWithheld = bar.imageUrl && form.values.imageUrl === '';
  return (
    <Stack component="section" aria-label="Wrapper photo" gap="sm">
      <Box opacity={isWithheld ? 0.35 : 1}>
        <WrapperImage
          bar={bar}
          width="100%"
          height={PHOTO_HEIGHT}
          fit="contain"
          fitsPhoto
          radius={16}
        />
      </Box>
      {bar.imageUrl ? (
        <PhotoControls imageUrl={bar.imageUrl} form={form} isEditable={isEditable} />
      ) : (
        <Text fz={13} c="dimmed" ta="center">
          No photo. The app draws a wrapper like this.
        </Text>
      )}
    </Stack>
  );
}
