import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../theme.js';

const CARET_CLEARANCE = 56;

/** Padded scrolling content that keeps the caret above the keyboard and clears the home bar. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xxl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: GUTTER.detail,
    paddingTop: SPACING.sm,
  },
});
