import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const MAX_FONT_SCALE = 1.8;

const TONES_BY_MODE = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  outlined: { border: 'outline', foreground: 'onSurface' },
  text: { foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { foreground: 'error' },
};

/** A pill button whose label wraps at large text sizes; Paper's Button truncates it. */
export function AppButton({
  label,
  mode = 'filled',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, foreground } = TONES_BY_MODE[mode];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} tone={foreground} />}
      <AppText
        variant={isCompact ? 'labelLarge' : 'titleMedium'}
        tone={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: 26,
  },
  compact: { minHeight: 44, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
