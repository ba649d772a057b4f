import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getScoreBand } from '../../functions/shared/score.js';
import { describeScore, isLabelScore } from '../domain/describeBar.js';
import { RADIUS, SCORE_COLORS } from '../theme.js';
import { AppText } from './AppText.js';

/** A bar's score: filled when it was tasted, outlined when it is based on the label. */
export function ScoreBadge({ bar, style }) {
  const { colors } = useTheme();
  if (bar.score === null) return null;

  const { key } = getScoreBand(bar.score);
  const { color, ...badgeColors } = isLabelScore(bar)
    ? {
        color: colors.scoreText[key],
        borderColor: colors.scoreText[key],
        backgroundColor: colors.background,
      }
    : { color: colors.onScore, borderColor: SCORE_COLORS[key], backgroundColor: SCORE_COLORS[key] };
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(bar)}
      style={[styles.badge, badgeColors, style]}
    >
      <AppText variant="labelLarge" maxFontSizeMultiplier={2} style={{ color }}>
        {bar.score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 34,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.sm + 2,
  },
});
