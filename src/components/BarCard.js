import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortBarDetails } from '../domain/describeBar.js';
import { formatCocoaPercent } from '../domain/formatText.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { BarImage } from './BarImage.js';
import { ScoreBadge } from './ScoreBadge.js';
import { Touchable } from './Touchable.js';

export const CARD_WIDTH = 144;
export const CARD_IMAGE_HEIGHT = 164;
const LARGE_TEXT_CARD_WIDTH = 216;

const DETAIL_TEXT = { variant: 'bodySmall', tone: 'onSurfaceVariant' };

/** One line keeps all cards equally tall. The maker is shortened, never the percentage. */
function DetailLine({ bar: { makerName, cocoaPercent } }) {
  return (
    <View style={styles.detailLine}>
      <AppText {...DETAIL_TEXT} numberOfLines={1} style={styles.maker}>
        {makerName}
      </AppText>
      {cocoaPercent !== null && (
        <AppText {...DETAIL_TEXT} style={styles.percent}>
          {makerName && ' · '}
          {formatCocoaPercent(cocoaPercent)}
        </AppText>
      )}
    </View>
  );
}

/** A shelf card that calls `onPress(bar)`. `caption` adds a line, such as why it is recommended. */
export const BarCard = memo(function BarCard({ bar, caption, onPress }) {
  const isLargeText = useIsLargeText();
  const width = isLargeText ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  return (
    <Touchable onPress={() => onPress(bar)} style={{ width }}>
      <BarImage bar={bar} width={width} height={CARD_IMAGE_HEIGHT} />
      <View style={styles.texts}>
        <AppText variant="titleSmall" numberOfLines={isLargeText ? 4 : 1}>
          {bar.name}
        </AppText>
        {isLargeText ? (
          <AppText {...DETAIL_TEXT}>{formatShortBarDetails(bar)}</AppText>
        ) : (
          <DetailLine bar={bar} />
        )}
        {Boolean(caption) && (
          <AppText variant="labelSmall" tone="primary">
            {caption}
          </AppText>
        )}
      </View>
      <ScoreBadge bar={bar} style={styles.score} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  texts: { gap: 2, paddingTop: SPACING.sm },
  detailLine: { flexDirection: 'row' },
  percent: { flexShrink: 0 },
  maker: { flexShrink: 1 },
  score: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
