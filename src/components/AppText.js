import { Text, useTheme } from 'react-native-paper';

/** Headings start large; beyond this factor one word no longer fits a narrow phone. */
const MAX_HEADING_FONT_SCALE = 1.5;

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
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      style={[{ color: colors[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
