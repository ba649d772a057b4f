import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../theme.js';

/** The padded, scrolling content of a BottomSheet. */
export function SheetContent({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER.detail, paddingBottom: SPACING.sm },
});
