import { useTheme } from 'react-native-paper';

import { MAX_RATING } from '../../../functions/shared/schemas/journalSchemas.js';
import { AppText } from '../../components/AppText.js';
import { getFlavorColor, getFlavorLabel } from '../../components/FlavorPill.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Section } from '../../components/Section.js';
import { StatRow } from '../../components/StatRow.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCount, formatNumber } from '../../domain/formatText.js';
import {
  MIN_LIKED_RATING,
  summarizeTasteProfile,
  TOP_TAG_COUNT,
} from '../../domain/tasteProfile.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { CocoaHistogram } from './CocoaHistogram.js';
import { RankedBarChart } from './RankedBarChart.js';

const MAX_ORIGIN_COUNT = 5;
const LIKED_SUBTITLE = `From bars you rated ${MIN_LIKED_RATING} or more`;

function FlavorChart({ tagWeights, openMyBars }) {
  const rows = tagWeights.slice(0, TOP_TAG_COUNT).map(({ key, count }) => ({
    label: getFlavorLabel(key),
    value: count,
    valueText: formatNumber(count),
    description: `${getFlavorLabel(key)}, ${formatCount(count, 'tasting')}`,
    color: getFlavorColor(key),
    onPress: () => openMyBars({ flavorTag: key }),
  }));
  return (
    <Section title="Top flavors" subtitle={LIKED_SUBTITLE}>
      {rows.length > 0 ? (
        <RankedBarChart rows={rows} maxValue={rows[0].value} />
      ) : (
        <AppText tone="onSurfaceVariant">
          Tag the flavors of a bar you like, and they show here.
        </AppText>
      )}
    </Section>
  );
}

function OriginChart({ originAverages, openMyBars }) {
  const { colors } = useTheme();
  if (originAverages.length === 0) return null;
  const rows = originAverages
    .slice(0, MAX_ORIGIN_COUNT)
    .map(({ country, averageRating, count }) => ({
      label: country,
      value: averageRating,
      valueText: averageRating.toFixed(1),
      description: `${country}, ${averageRating.toFixed(1)} stars over ${formatCount(count, 'tasting')}`,
      color: colors.star,
      onPress: () => openMyBars({ originCountry: country }),
    }));
  return (
    <Section title="Average rating by origin">
      <RankedBarChart rows={rows} maxValue={MAX_RATING} />
    </Section>
  );
}

export function TasteCharts({ profile }) {
  const openTab = useOpenTab();
  const openMyBars = (filter) => openTab(ROUTES.myBars, filter);
  return (
    <ScreenScrollView>
      <AppText role="heading" variant="headlineMedium">
        {summarizeTasteProfile(profile)}
      </AppText>
      <StatRow
        stats={[
          { label: 'Tastings', value: formatNumber(profile.tastingCount) },
          { label: 'Origins', value: formatNumber(profile.originAverages.length) },
          { label: 'Buy again', value: formatNumber(profile.buyAgainCount) },
        ]}
      />
      <FlavorChart tagWeights={profile.tagWeights} openMyBars={openMyBars} />
      <OriginChart originAverages={profile.originAverages} openMyBars={openMyBars} />
      {profile.medianCocoaPercent !== null && (
        <Section title="Cocoa % you liked" subtitle={LIKED_SUBTITLE}>
          <CocoaHistogram
            buckets={profile.cocoaHistogram}
            onSelect={({ minCocoaPercent, maxCocoaPercent }) =>
              openMyBars({ minCocoaPercent, maxCocoaPercent })
            }
          />
        </Section>
      )}
    </ScreenScrollView>
  );
}
