import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** Underlined tabs that scroll when they do not fit. `tabs` is a list of `{ value, label }`. */
export function TopTabs({ tabs, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }, style]}>
      <ScrollView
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
