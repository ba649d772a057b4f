import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme.js';

/** A screen's background, clear of the status bar. `isModal` matches `presentation: 'modal'`. */
export function Screen({ isModal, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // iOS presents a modal as a sheet that starts below the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? SPACING.sm : insets.top;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
