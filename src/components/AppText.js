import { Text, useTheme } from 'react-native-paper';

import { MAX_BODY_FONT_SCALE, MAX_HEADING_FONT_SCALE } from '../theme.js';

/** Themed text. `variant` is a key of the theme's fonts and `tone` a key of its colors. */
export function AppText({
  variant = 'bodyMedium',
  tone = 'onSurface',
  isCentered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isHeading = /^(display|headline|titleLarge)/.test(variant);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[{ color: colors[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
