import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { WrapperIllustration } from '../../components/wrapper/WrapperIllustration.js';
import { WRAPPER_PATTERNS } from '../../components/wrapper/wrapperPatterns.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { createTint, SPACING, WRAPPER_PALETTES } from '../../theme.js';

const TINT_RATIO = 0.13;
const WRAPPER_HEIGHT = 84;

/** A tinted entry to a browse list, with a wrapper in the palette at `paletteIndex`. */
export function BrowseTile({ label, paletteIndex, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const palette = WRAPPER_PALETTES[paletteIndex];
  const pattern = WRAPPER_PATTERNS[paletteIndex % WRAPPER_PATTERNS.length];
  const backgroundColor = createTint(palette.base, colors.surface, TINT_RATIO);
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, flexBasis: isLargeText ? '100%' : '40%' }]}
    >
      <WrapperIllustration
        bar={{ name: label, makerName: label, cocoaPercent: null, origins: [] }}
        design={{ pattern, palette }}
        height={WRAPPER_HEIGHT}
        style={styles.wrapper}
      />
      <AppText variant="titleMedium">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 76, justifyContent: 'center', overflow: 'hidden' },
  wrapper: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    transform: [{ rotate: '12deg' }],
  },
});
