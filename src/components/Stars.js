import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export const STAR_POSITIONS = [1, 2, 3, 4, 5];

export function getStarIcon(rating, position) {
  if (rating >= position) return 'star';
  return rating >= position - 0.5 ? 'star-half-full' : 'star-outline';
}

/** A read-only rating with its number, which `valueVariant={null}` hides. */
export function Stars({ rating, size = 15, valueVariant = 'bodySmall' }) {
  return (
    <View accessible role="img" aria-label={`${rating} stars`} style={styles.stars}>
      {STAR_POSITIONS.map((position) => (
        <Icon key={position} name={getStarIcon(rating, position)} size={size} tone="star" />
      ))}
      {valueVariant && (
        <AppText variant={valueVariant} style={styles.value}>
          {rating}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignItems: 'center' },
  value: { marginLeft: SPACING.xs },
});
