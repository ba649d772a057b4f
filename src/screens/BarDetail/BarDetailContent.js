import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BarImage } from '../../components/BarImage.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { getTileColor } from '../../components/wrapper/getWrapperDesign.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { GUTTER, HEADER_HEIGHT, SPACING } from '../../theme.js';
import { CompareButton } from '../Discovery/CompareButton.js';
import { PremiumDetailSection } from '../Discovery/PremiumDetailSection.js';
import { SimilarBars } from '../Discovery/SimilarBars.js';
import { BarActions } from '../Rating/BarActions.js';
import { TastingHistory } from '../Rating/TastingHistory.js';
import { ShareRatingButton } from '../ShareRating/ShareRatingButton.js';
import { AwardsSection } from './AwardsSection.js';
import { BarOverview } from './BarOverview.js';
import { FlavorNotesSection } from './FlavorNotesSection.js';
import { IngredientsSection } from './IngredientsSection.js';
import { NutritionSection } from './NutritionSection.js';
import { SourceCredit } from './SourceCredit.js';

const MAX_HERO_HEIGHT = 252;
const HERO_HEIGHT_RATIO = 0.3;

function FullBarSections({ bar }) {
  return (
    <>
      <IngredientsSection bar={bar} />
      <PremiumDetailSection bar={bar} />
      <NutritionSection nutrition={bar.nutrition} />
      <AwardsSection awards={bar.awards} />
      {bar.status === 'published' && <SimilarBars bar={bar} />}
      <SourceCredit bar={bar} />
    </>
  );
}

function SectionsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

/** Shows `summary` at once, and the remaining sections when `bar` is available. */
export function BarDetailContent({ summary, bar, error, refetch }) {
  const { colors } = useTheme();
  const heroHeight = Math.min(MAX_HERO_HEIGHT, useWindowDimensions().height * HERO_HEIGHT_RATIO);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const refreshControl = usePullToRefresh(refetch);
  const headerColor = isHeroHidden ? colors.background : getTileColor(summary, colors.background);

  return (
    <Screen style={{ backgroundColor: headerColor }}>
      <View style={[styles.header, isHeroHidden && { backgroundColor: headerColor }]}>
        <ScreenHeader title={isHeroHidden ? summary.name : undefined}>
          <ShareRatingButton bar={summary} />
          {summary.status === 'published' && <CompareButton bar={summary} />}
        </ScreenHeader>
      </View>
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - HEADER_HEIGHT)
        }
      >
        <BarImage bar={summary} width="100%" height={heroHeight} radius={0} />
        <View style={[styles.sections, { backgroundColor: colors.background }]}>
          <OfflineNotice subject="saved details" error={error} onRetry={refetch} />
          <BarOverview bar={summary} />
          <TastingHistory bar={summary} />
          <FlavorNotesSection bar={summary} />
          {bar && <FullBarSections bar={bar} />}
          {!bar && !error && <SectionsSkeleton />}
        </View>
      </ScrollView>
      <BarActions bar={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, height: HEADER_HEIGHT, marginBottom: -HEADER_HEIGHT },
  scrollView: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sections: { flexGrow: 1, gap: SPACING.xxl, padding: GUTTER.detail, paddingBottom: SPACING.xxxl },
  skeleton: { gap: SPACING.md },
});
