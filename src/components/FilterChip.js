import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip.js';
import { IconAction } from './IconAction.js';

const CLEAR_BUTTON_WIDTH = 34;
const CLEAR_BUTTON_HIT_SLOP = { top: 5, bottom: 5, left: 4, right: 6 };

/** Returns the label of a chip for the selected `values` of `options`, or null without any. */
export function formatSelection(title, options, values) {
  if (values.length === 0) return null;
  const onlyOption = values.length === 1 && options.find(({ value }) => value === values[0]);
  return onlyOption ? onlyOption.label : `${title} · ${values.length}`;
}

/**
 * A chip that opens `renderSheet(closeSheet)`. With a `selectionLabel` it shows that label in place
 * of `title`, and a button that calls `onClear`.
 */
export function FilterChip({ title, selectionLabel, renderSheet, onClear }) {
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = Boolean(selectionLabel);
  return (
    <View style={styles.container}>
      <Chip
        label={isSelected ? selectionLabel : title}
        aria-label={isSelected ? `${title}: ${selectionLabel}` : title}
        isSelected={isSelected}
        trailingIcon={isSelected ? undefined : 'chevron-down'}
        style={isSelected && styles.selectedChip}
        onPress={() => setIsOpen(true)}
      />
      {isSelected && (
        <IconAction
          icon="close"
          label={`Clear ${title} filter`}
          size={17}
          tone="onPrimaryContainer"
          hitSlop={CLEAR_BUTTON_HIT_SLOP}
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  selectedChip: { paddingRight: CLEAR_BUTTON_WIDTH },
  clearButton: { position: 'absolute', right: 0, width: CLEAR_BUTTON_WIDTH, height: '100%' },
});
