import { Kbd, TextInput } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import { useRef } from 'react';

import { MAX_QUERY_LENGTH } from '../../../functions/shared/limits.js';
import { ICON_SIZE } from '../theme.js';
import { useShortcuts } from './useShortcuts.js';

export function SearchInput({ label, onChange, ...props }) {
  const inputRef = useRef(null);
  useShortcuts({ '/': () => inputRef.current.focus() });
  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      leftSection={<IconSearch size={ICON_SIZE} aria-hidden />}
      rightSection={
        <Kbd size="xs" aria-hidden>
          /
        </Kbd>
      }
      onChange={(event) => onChange(event.currentTarget.value)}
      {...props}
    />
  );
}
