import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme.js';
import { getFlavorColor } from './FlavorPill.js';

const MAX_DOT_COUNT = 6;

export function FlavorDots({ tagKeys }) {
  if (tagKeys.length === 0) return null;
  return (
    <View aria-hidden style={styles.dots}>
      {tagKeys.slice(0, MAX_DOT_COUNT).map((tagKey) => (
        <View key={tagKey} style={[styles.dot, { backgroundColor: getFlavorColor(tagKey) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
