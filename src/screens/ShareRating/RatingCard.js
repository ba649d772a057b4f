import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { Stars } from '../../components/Stars.js';
import { getWrapperDesign } from '../../components/wrapper/getWrapperDesign.js';
import { WrapperPattern } from '../../components/wrapper/WrapperPattern.js';
import { LIGHT_THEME, RADIUS, SPACING, WRAPPER_LABEL_COLORS } from '../../theme.js';

const PATTERN_WIDTH = 150;
/** Taller than any card; the card clips the rest. */
const PATTERN_HEIGHT = 600;
const LONG_NAME_LENGTH = 24;

/** The shared picture. It is given no tasting, so a note cannot reach it. */
export function RatingCard({ ref, bar, rating, flavorTags, width }) {
  const design = getWrapperDesign(bar);
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="rating-card"
      style={[
        styles.card,
        { width, minHeight: width * 1.25, backgroundColor: design.palette.base },
      ]}
    >
      <WrapperPattern
        design={design}
        width={PATTERN_WIDTH}
        height={PATTERN_HEIGHT}
        scale={width / PATTERN_WIDTH}
      />
      <ThemeProvider theme={LIGHT_THEME}>
        <View style={styles.label}>
          {Boolean(bar.makerName) && (
            <AppText
              variant="labelLarge"
              isCentered
              allowFontScaling={false}
              style={[styles.maker, { color: design.palette.ink }]}
            >
              {bar.makerName}
            </AppText>
          )}
          <AppText
            variant={bar.name.length > LONG_NAME_LENGTH ? 'headlineSmall' : 'headlineLarge'}
            isCentered
            allowFontScaling={false}
          >
            {bar.name}
          </AppText>
          <Stars rating={rating} size={34} valueVariant={null} />
          {flavorTags.length > 0 && (
            <ChipRow style={styles.tags}>
              {flavorTags.map((tagKey) => (
                <FlavorPill
                  key={tagKey}
                  tagKey={tagKey}
                  allowFontScaling={false}
                  style={styles.tag}
                />
              ))}
            </ChipRow>
          )}
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', overflow: 'hidden', padding: SPACING.xxxl },
  label: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
    borderRadius: RADIUS.md,
    backgroundColor: WRAPPER_LABEL_COLORS.paper,
  },
  maker: { letterSpacing: 1.2, textTransform: 'uppercase' },
  tags: { justifyContent: 'center', marginTop: SPACING.xs },
  tag: { minHeight: 32 },
});
