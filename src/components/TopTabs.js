import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const PREVIOUS_TAB_PEEK = 96;

/** Underlined tabs that scroll when they do not fit. `tabs` is a list of `{ value, label }`. */
export function TopTabs({ tabs, value, onChange, style }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_TAB_PEEK) });
  }, [selectedOffset]);

  function recordOffset(tab, { x }) {
    setOffsetsByValue((offsets) => ({ ...offsets, [tab.value]: x }));
  }

  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => recordOffset(tab, nativeEvent.layout)}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && { borderColor: colors.primary }]}
            >
              <AppText
                variant="labelMedium"
                tone={isSelected ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.6}
              >
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
