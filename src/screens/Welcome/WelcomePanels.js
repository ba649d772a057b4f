import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { ScoreRing } from '../../components/ScoreRing.js';
import { Stars } from '../../components/Stars.js';
import { WrapperFan } from '../../components/wrapper/WrapperFan.js';
import { RADIUS, SPACING } from '../../theme.js';

const PICTURE_SIZE = 300;
const EXAMPLE_SCORES = [
  { score: 90, label: 'Outstanding', offset: -14 },
  { score: 75, label: 'Very good', offset: 14 },
  { score: 55, label: 'Good', offset: -6 },
];

function PictureCard({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.background }, style]}>{children}</View>
  );
}

function WrappersPicture() {
  return <WrapperFan height={238} />;
}

function ScoresPicture() {
  return EXAMPLE_SCORES.map(({ score, label, offset }) => (
    <PictureCard key={score} style={[styles.scoreCard, { transform: [{ translateX: offset }] }]}>
      <ScoreRing score={score} allowFontScaling={false} />
      <AppText variant="titleLarge" allowFontScaling={false}>
        {label}
      </AppText>
    </PictureCard>
  ));
}

function JournalPicture() {
  return (
    <PictureCard style={styles.journalCard}>
      <Stars rating={4.5} size={36} valueVariant={null} />
      <AppText variant="titleLarge" allowFontScaling={false}>
        Bright from the first melt. Best one this winter.
      </AppText>
      <ChipRow>
        {['raspberry', 'citrus', 'honey'].map((tagKey) => (
          <FlavorPill key={tagKey} tagKey={tagKey} allowFontScaling={false} />
        ))}
      </ChipRow>
    </PictureCard>
  );
}

export const WELCOME_PANELS = [
  {
    title: 'Know the bar before you buy it',
    message: 'Scan a wrapper to see its maker, origin and score. No account needed.',
    Picture: WrappersPicture,
  },
  {
    title: 'Scores that no one can buy',
    message: 'Every score names its source. There are no sponsored bars, ever.',
    Picture: ScoresPicture,
  },
  {
    title: 'Remember every bar you taste',
    message: 'Rate it, tag its flavors and keep private notes, even with no signal.',
    Picture: JournalPicture,
  },
];

/** Draws a panel's picture, scaled down to fit `availableSize`. */
export function PanelPicture({ Picture, availableSize }) {
  const scale = Math.min(1, availableSize / PICTURE_SIZE);
  return (
    <View aria-hidden style={[styles.picture, { transform: [{ scale }] }]}>
      <Picture />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  card: {
    borderRadius: RADIUS.sheet,
    gap: SPACING.lg,
    boxShadow: '0 8px 24px rgba(42, 26, 20, 0.14)',
  },
  scoreCard: { width: 248, flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  journalCard: { width: 284, padding: SPACING.xxl, transform: [{ rotate: '-3deg' }] },
});
