import Color from 'color';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_TOKENS, LIGHT_TOKENS } from './colors.js';

// The colors have a file without React Native imports, which the curator console shares.
export * from './colors.js';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const GUTTER = { list: SPACING.lg, detail: SPACING.xl };
export const RADIUS = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 56;

/** Beyond these factors a single word no longer fits the width of a narrow phone. */
export const MAX_BODY_FONT_SCALE = 2.4;
export const MAX_HEADING_FONT_SCALE = 1.5;

export const FONT_FAMILIES = {
  heading: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
};

/** Each weight is its own font family, so `fontWeight` stays normal. */
function createFont(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

const FONTS = {
  default: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  displayLarge: createFont(FONT_FAMILIES.heading, 48, 56),
  displayMedium: createFont(FONT_FAMILIES.heading, 40, 48),
  displaySmall: createFont(FONT_FAMILIES.heading, 32, 38),
  headlineLarge: createFont(FONT_FAMILIES.heading, 30, 36),
  headlineMedium: createFont(FONT_FAMILIES.heading, 28, 34),
  headlineSmall: createFont(FONT_FAMILIES.heading, 23, 30),
  titleLarge: createFont(FONT_FAMILIES.heading, 19, 26),
  titleMedium: createFont(FONT_FAMILIES.semiBold, 16, 22),
  titleSmall: createFont(FONT_FAMILIES.semiBold, 15, 20),
  bodyLarge: createFont(FONT_FAMILIES.regular, 16, 23),
  bodyMedium: createFont(FONT_FAMILIES.regular, 15, 21),
  bodySmall: createFont(FONT_FAMILIES.regular, 13, 18),
  labelLarge: createFont(FONT_FAMILIES.semiBold, 14, 20),
  labelMedium: createFont(FONT_FAMILIES.medium, 14, 20),
  labelSmall: createFont(FONT_FAMILIES.medium, 12, 16),
};

/** Assigns every MD3 role, so that none of Paper's default colors remains. */
function createTheme(baseTheme, tokens, inverseTokens) {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = tokens;
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...tokens,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onBackground: tokens.onSurface,
      surfaceDisabled: Color(tokens.onSurface).alpha(0.12).string(),
      onSurfaceDisabled: Color(tokens.onSurface).alpha(0.38).string(),
      inverseSurface: inverseTokens.surface,
      inverseOnSurface: inverseTokens.onSurface,
      inversePrimary: inverseTokens.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(12, 8, 6, 0.56)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_TOKENS, DARK_TOKENS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_TOKENS, LIGHT_TOKENS);
