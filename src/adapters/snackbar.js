import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { DARK_THEME } from '../theme.js';

const MAX_LINE_COUNT = 4;
const TAB_BAR_CLEARANCE = 72;
/** Android attaches the snackbar to a dialog that is still closing, which would remove both. */
const DIALOG_CLOSE_DELAY_MS = 100;

/** `show({ text, action?: { text, onPress } })` confirms an action. Errors belong inline. */
export const snackbar = {
  show({ text, action }) {
    const { colors } = DARK_THEME;
    const options = {
      text,
      duration: Snackbar.LENGTH_LONG,
      numberOfLines: MAX_LINE_COUNT,
      marginBottom: TAB_BAR_CLEARANCE,
      backgroundColor: colors.surfaceVariant,
      textColor: colors.onSurface,
      ...(action && { action: { ...action, textColor: colors.primary } }),
    };
    if (Platform.OS === 'android') {
      setTimeout(() => Snackbar.show(options), DIALOG_CLOSE_DELAY_MS);
      return;
    }
    Snackbar.show(options);
    // The native iOS view makes no announcement of its own.
    AccessibilityInfo.announceForAccessibility(text);
  },
};
