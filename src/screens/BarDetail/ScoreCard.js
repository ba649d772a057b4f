import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getScoreBand } from '../../../functions/shared/score.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconAction } from '../../components/IconAction.js';
import { ListItem } from '../../components/ListItem.js';
import { ScoreRing } from '../../components/ScoreRing.js';
import { ROUTES } from '../../constants/routes.js';
import { describeScore, isLabelScore } from '../../domain/describeBar.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACING } from '../../theme.js';

/** A summary has only the `kind` of its score source. */
function describeScoreSource({ kind, publisher, year }) {
  if (kind === 'label') return 'Based on the label, not tasted';
  if (kind === 'curator') return "Scored by Nibnote's curators";
  if (!publisher) return 'From an expert tasting';
  return year ? `Tasted by ${publisher}, ${year}` : `Tasted by ${publisher}`;
}

function ScoreReason({ text, isPositive }) {
  return (
    <View style={styles.reason}>
      <Icon
        name={isPositive ? 'check-circle' : 'minus-circle-outline'}
        size={18}
        tone={isPositive ? 'success' : 'onSurfaceVariant'}
      />
      <AppText variant="bodySmall" style={styles.texts}>
        {text}
      </AppText>
    </View>
  );
}

export function ScoreCard({ bar }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  if (bar.score === null) {
    return (
      <Card style={styles.card}>
        <ListItem
          icon="help-circle-outline"
          title="Not yet scored"
          subtitle="No tasting or readable ingredient list so far."
        />
      </Card>
    );
  }

  const band = getScoreBand(bar.score);
  const sourceText = describeScoreSource(bar.scoreSource);
  const reasons = bar.scoreSource.reasons ?? [];
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View
          accessible
          aria-label={`${describeScore(bar)}. ${sourceText}`}
          style={[styles.verdict, !isLargeText && styles.summary]}
        >
          <ScoreRing score={bar.score} isLabelScore={isLabelScore(bar)} />
          <View style={styles.texts}>
            <AppText
              variant="titleMedium"
              maxFontSizeMultiplier={1.8}
              style={[styles.band, { color: colors.scoreText[band.key] }]}
            >
              {band.label}
            </AppText>
            <AppText variant="bodySmall" tone="onSurfaceVariant">
              {sourceText}
            </AppText>
          </View>
        </View>
        <IconAction
          icon="information-outline"
          label="How scores work"
          size={22}
          tone="onSurfaceVariant"
          style={[styles.help, isLargeText && styles.cornerHelp]}
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </View>
      {reasons.length > 0 && (
        <View style={[styles.reasons, { borderColor: colors.outlineVariant }]}>
          {reasons.map((reason) => (
            <ScoreReason key={reason.text} {...reason} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center' },
  verdict: { flex: 1, gap: SPACING.md },
  texts: { flexShrink: 1, gap: 2 },
  band: { fontSize: 18, lineHeight: 24 },
  help: { marginRight: -SPACING.md },
  cornerHelp: { position: 'absolute', top: 0, right: 0 },
  reasons: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
  },
  reason: { flexDirection: 'row', gap: SPACING.sm },
});
