import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText.js';
import { BarImage } from '../../../components/BarImage.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { OfflineNotice } from '../../../components/OfflineNotice.js';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.js';
import { SlowNotice } from '../../../components/SlowNotice.js';
import { Touchable } from '../../../components/Touchable.js';
import { useBar } from '../../../hooks/useBar.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useOpenBar } from '../../../hooks/useOpenBar.js';
import { GUTTER, RADIUS, SPACING } from '../../../theme.js';
import { ComparedScore } from './ComparedScore.js';
import { FactSection } from './FactSection.js';
import { FlavorComparison } from './FlavorComparison.js';
import { LABEL_FACTS, NUTRITION_FACTS, OVERVIEW_FACTS } from './listComparedFacts.js';

const IMAGE_HEIGHT = 164;
const NAME_ROW_INDEX = 1;
/** Beyond this factor a word no longer fits half of a narrow phone. */
const MAX_COLUMN_FONT_SCALE = 1.3;

function ColumnRow({ bars, renderCell, style }) {
  return (
    <View style={[styles.columns, style]}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          {renderCell(bar)}
        </View>
      ))}
    </View>
  );
}

function BarName({ bar }) {
  const textProps = { maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE };
  return (
    <>
      <AppText variant="titleSmall" numberOfLines={3} {...textProps}>
        {bar.name}
      </AppText>
      {Boolean(bar.makerName) && (
        <AppText variant="bodySmall" tone="onSurfaceVariant" numberOfLines={2} {...textProps}>
          {bar.makerName}
        </AppText>
      )}
    </>
  );
}

function ComparisonSkeleton() {
  return (
    <>
      <Skeleton style={styles.columns}>
        {['first', 'second'].map((column) => (
          <View key={column} style={[styles.column, styles.skeletonColumn]}>
            <SkeletonBlock height={IMAGE_HEIGHT} radius={RADIUS.card} />
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock height={120} radius={RADIUS.card} />
          </View>
        ))}
      </Skeleton>
      <SlowNotice style={styles.notice} />
    </>
  );
}

export function Comparison({ firstBarId, secondBarId }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const openBar = useOpenBar();
  const queries = [useBar(firstBarId), useBar(secondBarId)];
  const bars = queries.map((query) => query.bar);
  const error = queries.find((query) => query.error)?.error;
  const refetch = () => queries.forEach((query) => query.refetch());

  if (queries.some((query) => !query.bar && query.error)) {
    return <ErrorState title="Couldn't load both bars" error={error} onRetry={refetch} />;
  }
  if (!bars.every(Boolean)) return <ComparisonSkeleton />;

  return (
    <ScrollView
      stickyHeaderIndices={isLargeText ? [] : [NAME_ROW_INDEX]}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}
    >
      <ColumnRow
        bars={bars}
        renderCell={(bar) => (
          <Touchable aria-label={`Open ${bar.name}`} onPress={() => openBar(bar)}>
            <BarImage bar={bar} width="100%" height={IMAGE_HEIGHT} />
          </Touchable>
        )}
      />
      <View style={{ backgroundColor: colors.background }}>
        <ColumnRow bars={bars} style={styles.names} renderCell={(bar) => <BarName bar={bar} />} />
      </View>
      <ColumnRow
        bars={bars}
        renderCell={(bar) => <ComparedScore bar={bar} maxFontScale={MAX_COLUMN_FONT_SCALE} />}
      />
      <View style={styles.sections}>
        <OfflineNotice subject="saved details" error={error} onRetry={refetch} />
        <FlavorComparison bars={bars} />
        <FactSection title="At a glance" facts={OVERVIEW_FACTS} bars={bars} />
        <FactSection
          title="Ingredients"
          subtitle="Allergies? Always check the wrapper."
          facts={LABEL_FACTS}
          bars={bars}
        />
        <FactSection title="Nutrition" subtitle="Per 100 g" facts={NUTRITION_FACTS} bars={bars} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: GUTTER.detail },
  column: { flex: 1 },
  names: { paddingVertical: SPACING.sm + 2 },
  sections: { gap: SPACING.xxl, paddingTop: SPACING.xxl, paddingHorizontal: GUTTER.detail },
  skeletonColumn: { gap: SPACING.md },
  notice: { margin: GUTTER.detail },
});
