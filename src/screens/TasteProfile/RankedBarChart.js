import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACING } from '../../theme.js';

const BAR_HEIGHT = 16;

/** Horizontal bars. Each of `rows` is `{ label, value, valueText, description, color, onPress }`. */
export function RankedBarChart({ rows, maxValue }) {
  const isLargeText = useIsLargeText();
  return (
    <View>
      {rows.map(({ label, value, valueText, description, color, onPress }) => (
        <Touchable
          key={label}
          aria-label={description}
          onPress={onPress}
          style={[styles.row, !isLargeText && styles.inlineRow]}
        >
          <AppText style={!isLargeText && styles.label}>{label}</AppText>
          <View style={[styles.measure, !isLargeText && styles.filled]}>
            <View style={styles.filled}>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect
                  width={`${(100 * value) / maxValue}%`}
                  height={BAR_HEIGHT}
                  rx={5}
                  fill={color}
                />
              </Svg>
            </View>
            <AppText variant="titleSmall" style={styles.value}>
              {valueText}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, justifyContent: 'center', paddingVertical: 2 },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: 104 },
  measure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  filled: { flex: 1 },
  value: { minWidth: 28, textAlign: 'right' },
});
