import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { getTileColor } from '../../components/wrapper/getWrapperDesign.js';
import { WrapperIllustration } from '../../components/wrapper/WrapperIllustration.js';
import { GUTTER, RADIUS, SPACING } from '../../theme.js';

const BANNER_HEIGHT = 148;
const WRAPPER_HEIGHT = 150;
/** The first bar is in the center, in front of the second and third. */
const WRAPPER_POSITIONS = [
  { zIndex: 1, top: 20 },
  { top: 38, transform: [{ translateX: -78 }, { rotate: '-12deg' }] },
  { top: 38, transform: [{ translateX: 78 }, { rotate: '12deg' }] },
];

function WrapperBanner({ bars }) {
  const { colors } = useTheme();
  const backgroundColor = getTileColor(bars[0], colors.surface);
  return (
    <View aria-hidden style={[styles.banner, { backgroundColor }]}>
      {bars.slice(0, WRAPPER_POSITIONS.length).map((bar, index) => (
        <WrapperIllustration
          key={bar.id}
          bar={bar}
          height={WRAPPER_HEIGHT}
          style={[styles.wrapper, WRAPPER_POSITIONS[index]]}
        />
      ))}
    </View>
  );
}

/** The top of a Maker or Origin page: the first wrappers of `results`, a title and a subtitle. */
export function BrowseHero({ results, title, subtitle }) {
  const isLoading = !results.bars && !results.error;
  return (
    <View style={styles.hero}>
      {results.bars?.length > 0 && <WrapperBanner bars={results.bars} />}
      {isLoading && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={BANNER_HEIGHT} radius={RADIUS.card} />
          {!title && <SkeletonBlock width="56%" height={34} />}
        </Skeleton>
      )}
      {Boolean(title) && (
        <View style={styles.texts}>
          <AppText role="heading" variant="headlineMedium">
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText tone="onSurfaceVariant">{subtitle}</AppText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, paddingHorizontal: GUTTER.list },
  banner: {
    height: BANNER_HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  wrapper: { position: 'absolute' },
  skeleton: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
});
