import { useHotkeys, useLocalStorage } from '@mantine/hooks';

/** WCAG 2.1.4 requires a way to turn off shortcuts that consist of one character. */
export function useSingleKeySetting() {
  return useLocalStorage({ key: 'nibnote-console:singleKeyShortcuts', defaultValue: true });
}

function toHotkey([keys, handler]) {
  function handleKeyDown(event) {
    // A held key would decide one submission after another.
    if (event.repeat || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    handler();
  }
  return [keys, handleKeyDown, { preventDefault: false }];
}

/**
 * Binds `handlersByKeys`, in Mantine's notation, while no dialog is open. Only the combinations
 * that start with `mod` also work in a text field.
 */
export function useShortcuts(handlersByKeys) {
  const [areSingleKeysEnabled] = useSingleKeySetting();
  const hotkeys = Object.entries(handlersByKeys).map(toHotkey);
  const hasModifier = ([keys]) => keys.startsWith('mod+');
  useHotkeys(hotkeys.filter(hasModifier), []);
  useHotkeys(areSingleKeysEnabled ? hotkeys.filter((hotkey) => !hasModifier(hotkey)) : []);
}
