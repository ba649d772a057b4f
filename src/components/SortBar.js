import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { GUTTER, RADIUS, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const MAX_FONT_SCALE = 1.5;

/** The line above a list: `summary` on the left, and a menu of `options` (`{ value, label }`). */
export function SortBar({ summary, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value).label;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  const anchor = (
    <Touchable
      aria-label={`Sort by ${selectedLabel}`}
      onPress={() => setIsOpen(true)}
      style={styles.anchor}
    >
      <Icon name="sort" size={18} tone="primary" />
      <AppText variant="labelLarge" tone="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {selectedLabel}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.bar}>
      <AppText
        aria-live="polite"
        variant="bodySmall"
        tone="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.summary}
      >
        {summary}
      </AppText>
      {/* A mounted, closed Menu moves the focus to its anchor. */}
      {!isOpen && anchor}
      {isOpen && (
        <Menu
          visible
          anchor={anchor}
          anchorPosition="bottom"
          contentStyle={styles.menu}
          onDismiss={() => setIsOpen(false)}
        >
          {options.map((option) => (
            <Menu.Item
              key={option.value}
              title={option.label}
              trailingIcon={option.value === value ? 'check' : undefined}
              onPress={() => selectOption(option)}
            />
          ))}
        </Menu>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER.list,
  },
  summary: { flex: 1 },
  anchor: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  menu: { borderRadius: RADIUS.md },
});
