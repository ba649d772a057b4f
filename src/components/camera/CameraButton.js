import { StyleSheet } from 'react-native';

import { CAMERA_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../theme.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

/** A translucent button over the camera picture; round and icon-only when `isLabelHidden`. */
export function CameraButton({ icon, label, isLabelHidden, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isLabelHidden && styles.labelled, style]}
      {...props}
    >
      <Icon name={icon} size={isLabelHidden ? 24 : 20} color={CAMERA_COLORS.foreground} />
      {!isLabelHidden && (
        <AppText variant="titleSmall" maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderRadius: 26,
    borderColor: CAMERA_COLORS.controlOutline,
    backgroundColor: CAMERA_COLORS.control,
  },
  labelled: { minHeight: 52, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, color: CAMERA_COLORS.foreground },
});
