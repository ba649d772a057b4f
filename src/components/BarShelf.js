import { FlatList, StyleSheet, View } from 'react-native';

import { useOpenBar } from '../hooks/useOpenBar.js';
import { GUTTER, RADIUS, SPACING } from '../theme.js';
import { BarCard, CARD_IMAGE_HEIGHT, CARD_WIDTH } from './BarCard.js';
import { Skeleton, SkeletonBlock } from './Skeleton.js';

const VISIBLE_CARD_COUNT = 3;

function ShelfSkeleton({ gutter }) {
  return (
    <Skeleton style={[styles.cards, styles.skeleton, { paddingHorizontal: gutter }]}>
      {Array.from({ length: VISIBLE_CARD_COUNT }, (item, index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock height={CARD_IMAGE_HEIGHT} radius={RADIUS.card} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="60%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

/** A horizontal list of cards from edge to edge; a skeleton while `bars` is undefined. */
export function BarShelf({ bars, getCaption, gutter = GUTTER.list }) {
  const openBar = useOpenBar();
  if (!bars) return <ShelfSkeleton gutter={gutter} />;
  return (
    <FlatList
      horizontal
      data={bars}
      initialNumToRender={VISIBLE_CARD_COUNT}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.cards, { paddingHorizontal: gutter }]}
      renderItem={({ item }) => (
        <BarCard bar={item} caption={getCaption?.(item)} onPress={openBar} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  skeletonCard: { width: CARD_WIDTH, gap: SPACING.sm },
});
