import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getScoreBand } from '../../../../functions/shared/score.js';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { ScoreRing } from '../../../components/ScoreRing.js';
import { describeScore, isLabelScore } from '../../../domain/describeBar.js';
import { SPACING } from '../../../theme.js';

const SOURCE_LABELS = {
  label: 'Based on the label',
  tasting: 'Expert tasting',
  curator: "Curators' score",
};

export function ComparedScore({ bar, maxFontScale }) {
  const { colors } = useTheme();
  const textProps = { isCentered: true, maxFontSizeMultiplier: maxFontScale };
  const band = bar.score === null ? null : getScoreBand(bar.score);

  return (
    <Card
      accessible
      aria-label={`${bar.name}: ${describeScore(bar)}`}
      style={[styles.card, !band && styles.unscored]}
    >
      {band && <ScoreRing score={bar.score} isLabelScore={isLabelScore(bar)} />}
      {band && (
        <AppText
          variant="titleSmall"
          style={[styles.band, { color: colors.scoreText[band.key] }]}
          {...textProps}
        >
          {band.label}
        </AppText>
      )}
      <AppText variant="bodySmall" tone="onSurfaceVariant" {...textProps}>
        {band ? SOURCE_LABELS[bar.scoreSource.kind] : 'Not yet scored'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  unscored: { justifyContent: 'center' },
  band: { marginTop: SPACING.sm },
});
