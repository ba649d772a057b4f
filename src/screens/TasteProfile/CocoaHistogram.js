import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { formatCount } from '../../domain/formatText.js';
import { RADIUS, SPACING } from '../../theme.js';

const MAX_COLUMN_HEIGHT = 96;
const MIN_COLUMN_HEIGHT = 2;
const MAX_FONT_SCALE = 1.4;

export function CocoaHistogram({ buckets, onSelect }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...buckets.map(({ count }) => count));
  return (
    <View style={styles.histogram}>
      {buckets.map((bucket) => {
        const { label, count, minCocoaPercent, maxCocoaPercent } = bucket;
        const height = Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * count) / maxCount);
        return (
          <Touchable
            key={label}
            aria-label={`${minCocoaPercent} to ${Math.floor(maxCocoaPercent)}% cocoa, ${formatCount(count, 'tasting')}`}
            onPress={() => onSelect(bucket)}
            style={styles.column}
          >
            <AppText variant="labelLarge" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {count}
            </AppText>
            <Svg width="100%" height={height}>
              {/* The rectangle overflows the drawing, which squares its lower corners. */}
              <Rect
                width="100%"
                height={height + RADIUS.sm}
                rx={RADIUS.sm}
                fill={count === maxCount ? colors.primary : colors.primaryContainer}
              />
            </Svg>
            <AppText
              variant="bodySmall"
              tone="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: { flexDirection: 'row', gap: SPACING.xs + 2 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
});
