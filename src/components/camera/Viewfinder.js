import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CAMERA_COLORS, SPACING } from '../../theme.js';
import { AppText } from '../AppText.js';

/** The aiming frame over the camera picture, with a `hint` below it and a spinner when `isBusy`. */
export function Viewfinder({ hint, isBusy, height = 184 }) {
  return (
    <View style={styles.viewfinder}>
      <View style={[styles.frame, { height }, isBusy && styles.busyFrame]}>
        {isBusy && <ActivityIndicator size="large" color={CAMERA_COLORS.foreground} />}
      </View>
      <AppText
        aria-live="polite"
        variant="titleSmall"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.hint}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  frame: {
    flexShrink: 1,
    width: '86%',
    maxWidth: 340,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 26,
    borderColor: CAMERA_COLORS.foreground,
  },
  busyFrame: { backgroundColor: CAMERA_COLORS.mask },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: 16,
    color: CAMERA_COLORS.foreground,
    backgroundColor: CAMERA_COLORS.mask,
  },
});
