import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../theme.js';

/** A row of actions fixed above the home bar. A form puts Save in its header instead. */
export function BottomBar({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER.detail,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
