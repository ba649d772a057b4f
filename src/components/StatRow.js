import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';

/** Labelled values side by side. Each of `stats` is `{ label, value }` or `{ label, content }`. */
export function StatRow({ stats }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const dividerStyle = [styles.divided, { borderColor: colors.outlineVariant }];
  return (
    <View style={[styles.stats, !isLargeText && styles.row]}>
      {stats.map(({ label, value, content }, index) => (
        <View
          key={label}
          accessible={!content}
          style={[
            styles.stat,
            content && styles.shrinkable,
            index > 0 && !isLargeText && dividerStyle,
          ]}
        >
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {label}
          </AppText>
          {content ?? <AppText variant="titleMedium">{value}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, gap: 2 },
  shrinkable: { flexShrink: 1 },
  divided: { paddingLeft: SPACING.md, borderLeftWidth: 1 },
});
