import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../theme.js';

/** A row of `stepCount` segments, the first `completedCount` of them filled. */
export function StepProgress({ completedCount, stepCount, label, style }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.segments, style]}>
      {Array.from({ length: stepCount }, (item, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: SPACING.xs + 2 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
