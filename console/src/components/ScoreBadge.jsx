import { Badge } from '@mantine/core';

import { getScoreBand } from '../../../functions/shared/score.js';
import { DARK_TOKENS, LIGHT_TOKENS, SCORE_COLORS } from '../../../src/colors.js';
import { describeScore, isLabelScore } from '../../../src/domain/describeBar.js';

function getBadgeStyle(bar) {
  const { key } = getScoreBand(bar.score);
  if (!isLabelScore(bar)) return { background: SCORE_COLORS[key], color: LIGHT_TOKENS.onScore };
  const color = `light-dark(${LIGHT_TOKENS.scoreText[key]}, ${DARK_TOKENS.scoreText[key]})`;
  return { background: 'none', color, border: '1.5px solid' };
}

export function ScoreBadge({ bar }) {
  if (bar.score === null) return null;
  return (
    <Badge
      size="lg"
      radius="md"
      px={7}
      flex="none"
      role="img"
      title={describeScore(bar)}
      style={getBadgeStyle(bar)}
    >
      {bar.score}
    </Badge>
  );
}
