import { colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';

import { DARK_TOKENS, LIGHT_TOKENS } from '../../src/colors.js';

export const ICON_SIZE = 18;

/** Mantine prints white on a filled control, but the dark scheme's fills are light. */
function resolveVariantColors(input) {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--color-on-primary)' } : colors;
}

export const theme = createTheme({
  fontFamily: 'Inter, sans-serif',
  headings: {
    fontFamily: 'Fraunces, serif',
    fontWeight: '600',
    sizes: { h1: { fontSize: '28px' }, h2: { fontSize: '19px' }, h3: { fontSize: '17px' } },
  },
  primaryColor: 'cocoa',
  // `resolveCssVariables` assigns the shades that components use.
  colors: { cocoa: colorsTuple(LIGHT_TOKENS.primary) },
  variantColorResolver: resolveVariantColors,
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Modal: {
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        yOffset: '12vh',
        overlayProps: { backgroundOpacity: 0.45 },
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Badge: { defaultProps: { variant: 'light', tt: 'none', fw: 600, lts: 0 } },
    Table: {
      defaultProps: {
        verticalSpacing: 'sm',
        horizontalSpacing: 'lg',
        highlightOnHover: true,
        highlightOnHoverColor: 'var(--color-surface)',
      },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
    },
  },
});

function toCssVariables(tokens) {
  const primaryHover = `color-mix(in srgb, ${tokens.primary} 88%, ${tokens.onSurface})`;
  return {
    '--color-surface': tokens.surface,
    '--color-surface-variant': tokens.surfaceVariant,
    '--color-outline': tokens.outline,
    '--color-on-primary': tokens.onPrimary,
    '--color-success': tokens.success,
    '--mantine-color-body': tokens.background,
    '--mantine-color-text': tokens.onSurface,
    '--mantine-color-dimmed': tokens.onSurfaceVariant,
    '--mantine-color-placeholder': tokens.onSurfaceVariant,
    '--mantine-color-anchor': tokens.primary,
    '--mantine-color-error': tokens.error,
    '--mantine-color-default': tokens.background,
    '--mantine-color-default-hover': tokens.surface,
    '--mantine-color-default-color': tokens.onSurface,
    '--mantine-color-default-border': tokens.outlineVariant,
    '--mantine-color-disabled': tokens.surfaceVariant,
    '--mantine-color-disabled-color': tokens.outline,
    '--mantine-color-cocoa-filled': tokens.primary,
    '--mantine-color-cocoa-filled-hover': primaryHover,
    '--mantine-color-cocoa-text': tokens.primary,
    '--mantine-color-cocoa-light': tokens.primaryContainer,
    '--mantine-color-cocoa-light-hover': tokens.primaryContainer,
    '--mantine-color-cocoa-light-color': tokens.onPrimaryContainer,
    '--mantine-color-green-light': `color-mix(in srgb, ${tokens.success} 15%, transparent)`,
    '--mantine-color-green-light-color': tokens.success,
    '--mantine-color-red-filled': tokens.error,
    '--mantine-color-red-filled-hover': tokens.onErrorContainer,
    '--mantine-color-red-text': tokens.error,
    '--mantine-color-red-light': tokens.errorContainer,
    '--mantine-color-red-light-hover': tokens.errorContainer,
    '--mantine-color-red-light-color': tokens.onErrorContainer,
  };
}

/** Mantine's components take their neutral colors from the numbered shades of one palette. */
function toShadeVariables(paletteName, shades) {
  return Object.fromEntries(
    shades.map((shade, index) => [`--mantine-color-${paletteName}-${index}`, shade]),
  );
}

function listLightShades({ surface, surfaceVariant, outlineVariant, outline, onSurfaceVariant }) {
  const inputBorder = `color-mix(in srgb, ${outline} 45%, ${outlineVariant})`;
  return [
    surface,
    surfaceVariant,
    outlineVariant,
    outlineVariant,
    inputBorder,
    outline,
    onSurfaceVariant,
    onSurfaceVariant,
  ];
}

function listDarkShades(tokens) {
  const {
    onSurface,
    onSurfaceVariant,
    outline,
    outlineVariant,
    surfaceVariant,
    surface,
    background,
  } = tokens;
  const inputBorder = `color-mix(in srgb, ${outline} 20%, ${outlineVariant})`;
  return [
    onSurface,
    onSurfaceVariant,
    onSurfaceVariant,
    outline,
    inputBorder,
    surfaceVariant,
    surface,
    surfaceVariant,
    background,
  ];
}

export function resolveCssVariables() {
  return {
    variables: {},
    light: {
      ...toCssVariables(LIGHT_TOKENS),
      ...toShadeVariables('gray', listLightShades(LIGHT_TOKENS)),
    },
    dark: {
      ...toCssVariables(DARK_TOKENS),
      ...toShadeVariables('dark', listDarkShades(DARK_TOKENS)),
    },
  };
}
