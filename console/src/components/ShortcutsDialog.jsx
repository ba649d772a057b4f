import {
  ActionIcon,
  Divider,
  Group,
  Kbd,
  Modal,
  Stack,
  Switch,
  Text,
  Tooltip,
} from '@mantine/core';
import { useDisclosure, useOs } from '@mantine/hooks';
import { IconKeyboard } from '@tabler/icons-react';

import { useShortcuts, useSingleKeySetting } from './useShortcuts.js';

function listShortcuts(modifier) {
  return [
    ['Next or previous submission', 'J', 'K'],
    ['Approve', 'A'],
    ['Approve while typing', `${modifier} Enter`],
    ['Reject with a note', 'R'],
    ['Merge into a catalog bar', 'M'],
    ['Merge into a likely duplicate', '1', '2', '3', '4'],
    ['Edit the fields', 'E'],
    ['Save a bar', `${modifier} S`],
    ['Search the page', '/'],
    ['Show this list', '?'],
  ];
}

export function ShortcutsDialog() {
  const [isOpen, { open, close }] = useDisclosure();
  const [areSingleKeysEnabled, setSingleKeysEnabled] = useSingleKeySetting();
  const modifier = useOs() === 'macos' ? '⌘' : 'Ctrl';
  useShortcuts({ 'shift+?': open });
  return (
    <>
      <Tooltip label="Keyboard shortcuts">
        <ActionIcon variant="subtle" size="lg" aria-label="Keyboard shortcuts" onClick={open}>
          <IconKeyboard stroke={1.6} />
        </ActionIcon>
      </Tooltip>
      <Modal opened={isOpen} onClose={close} title="Keyboard shortcuts">
        <Stack gap="sm">
          {listShortcuts(modifier).map(([label, ...keys]) => (
            <Group key={label} gap={4}>
              <Text size="sm" flex={1}>
                {label}
              </Text>
              {keys.map((key) => (
                <Kbd key={key}>{key}</Kbd>
              ))}
            </Group>
          ))}
          <Divider />
          <Switch
            label="Use single-key shortcuts"
            checked={areSingleKeysEnabled}
            onChange={() => setSingleKeysEnabled(!areSingleKeysEnabled)}
          />
        </Stack>
      </Modal>
    </>
  );
}
