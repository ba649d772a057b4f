import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatBarDetails } from '../domain/describeBar.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { GUTTER, RADIUS, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { BarImage } from './BarImage.js';
import { FlavorDots } from './FlavorDots.js';
import { ScoreBadge } from './ScoreBadge.js';
import { Skeleton, SkeletonBlock } from './Skeleton.js';
import { Touchable } from './Touchable.js';

const THUMBNAIL = { width: 56, height: 64, radius: RADIUS.md };

/** A list row that calls `onPress(bar)`. `children` replace the bar's flavor dots. */
export const BarRow = memo(function BarRow({ bar, onPress, children, style, ...props }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const details = formatBarDetails(bar);
  return (
    <Touchable
      onPress={() => onPress(bar)}
      style={[styles.row, { backgroundColor: colors.background }, style]}
      {...props}
    >
      <View style={styles.thumbnail}>
        <BarImage bar={bar} {...THUMBNAIL} />
        {isLargeText && <ScoreBadge bar={bar} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="titleSmall" numberOfLines={isLargeText ? undefined : 2}>
          {bar.name}
        </AppText>
        {Boolean(details) && (
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {details}
          </AppText>
        )}
        {children ?? <FlavorDots tagKeys={bar.flavorTags} />}
      </View>
      {!isLargeText && <ScoreBadge bar={bar} />}
    </Touchable>
  );
});

export function BarRowsSkeleton({ rowCount = 8 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (item, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock {...THUMBNAIL} />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock width={index % 2 === 0 ? '64%' : '48%'} />
            <SkeletonBlock width="80%" height={11} />
          </View>
          <SkeletonBlock width={34} height={26} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER.list,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { gap: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { flex: 1, gap: SPACING.sm },
});
