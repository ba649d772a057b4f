import { StyleSheet, View } from 'react-native';

import { SCORE_BANDS } from '../../../functions/shared/score.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { RADIUS, SCORE_COLORS, SPACING } from '../../theme.js';

const MAX_SCORE = 100;

function formatScoreRange(bandIndex) {
  const maxScore = bandIndex === 0 ? MAX_SCORE : SCORE_BANDS[bandIndex - 1].minScore - 1;
  return `${SCORE_BANDS[bandIndex].minScore}–${maxScore}`;
}

export function ScoreBandList() {
  return (
    <Card style={styles.list}>
      {SCORE_BANDS.map(({ key, label }, index) => (
        <View key={key} accessible style={styles.band}>
          <View style={[styles.badge, { backgroundColor: SCORE_COLORS[key] }]}>
            <AppText variant="labelLarge" tone="onScore">
              {formatScoreRange(index)}
            </AppText>
          </View>
          <AppText variant="titleSmall">{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  band: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  badge: {
    minWidth: 76,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
