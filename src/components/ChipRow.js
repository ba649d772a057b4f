import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../theme.js';

/** Lays out chips: wrapped, or on one line from edge to edge when `isScrollable`. */
export function ChipRow({ isScrollable, style, children }) {
  if (!isScrollable) return <View style={[styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  line: { gap: SPACING.sm, paddingHorizontal: GUTTER.list, paddingVertical: SPACING.xs },
});
