import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { ROUTES } from '../constants/routes.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { GUTTER } from '../theme.js';

/** The bottom padding that lets a list scroll clear of the button. */
export const SCAN_BUTTON_CLEARANCE = 96;

export function ScanButton() {
  const navigation = useNavigation();
  const { colors, fonts } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <FAB
      icon="barcode-scan"
      label={isLargeText ? undefined : 'Scan'}
      accessibilityLabel="Scan"
      color={colors.onPrimary}
      theme={{ fonts: { labelLarge: fonts.titleMedium } }}
      style={[styles.button, { backgroundColor: colors.primary }]}
      onPress={() => navigation.navigate(ROUTES.scanner)}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: GUTTER.list, bottom: GUTTER.list },
});
