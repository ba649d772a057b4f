import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES, MAX_BODY_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme.js';
import { AppText } from './AppText.js';

/** A labelled input with its `error` or `hint` below. `accessory` sits inside, after the text. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  accessory,
  onBlur,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outlineVariant;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="labelMedium">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : idleBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
          selectionColor={colors.primary}
          // A multiline input grows instead, so that the screen scrolls the caret into view.
          scrollEnabled={!props.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.onSurface }]}
          {...props}
        />
        {accessory}
      </View>
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone="error">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: RADIUS.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
