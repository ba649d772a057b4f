import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FLAVOR_INTENSITY } from '../../../../functions/shared/flavorNotes.js';
import { AppText } from '../../../components/AppText.js';
import { getFlavorColor, getFlavorLabel } from '../../../components/FlavorPill.js';
import { Section } from '../../../components/Section.js';
import { RADIUS, SPACING } from '../../../theme.js';

/** Returns every flavor of either bar with its `intensities`; flavors in common come first. */
function listFlavors(bars) {
  const wheels = bars.map((bar) => bar.premiumDetail?.flavorWheel ?? []);
  const tags = new Set(wheels.flat().map(({ tag }) => tag));
  return [...tags]
    .map((tag) => ({
      tag,
      intensities: wheels.map(
        (wheel) => wheel.find((flavor) => flavor.tag === tag)?.intensity ?? 0,
      ),
    }))
    .sort((first, second) => Math.min(...second.intensities) - Math.min(...first.intensities));
}

function IntensityMeter({ intensity, color }) {
  const { colors } = useTheme();
  return (
    <View style={styles.meter}>
      {Array.from({ length: MAX_FLAVOR_INTENSITY }, (item, level) => (
        <View
          key={level}
          style={[
            styles.segment,
            { backgroundColor: level < intensity ? color : colors.surfaceVariant },
          ]}
        />
      ))}
    </View>
  );
}

function FlavorRow({ bars, tag, intensities }) {
  const description = bars.map(
    ({ name }, index) =>
      `${name}: ${intensities[index] ? `${intensities[index]} of 5` : 'not noted'}`,
  );
  return (
    <View
      accessible
      aria-label={[getFlavorLabel(tag), ...description].join('. ')}
      style={styles.row}
    >
      <AppText variant="labelMedium">{getFlavorLabel(tag)}</AppText>
      <View style={styles.meters}>
        {intensities.map((intensity, index) => (
          <IntensityMeter key={index} intensity={intensity} color={getFlavorColor(tag)} />
        ))}
      </View>
    </View>
  );
}

export function FlavorComparison({ bars }) {
  const flavors = listFlavors(bars);
  // A bar that was cached before the purchase lacks its wheel, and would seem to have no flavors.
  const isIncomplete = bars.some((bar) => bar.hasFlavorWheel && !bar.premiumDetail);
  if (flavors.length === 0 || isIncomplete) return null;

  const isEstimated = bars.some(
    (bar) => bar.hasFlavorWheel && bar.premiumDetail?.isFlavorWheelEstimated,
  );
  const barWithoutNotes = bars.find((bar) => !bar.hasFlavorWheel);
  const subtitle = [
    isEstimated && 'Estimated from tasting notes.',
    barWithoutNotes && `${barWithoutNotes.name} has no flavor notes yet.`,
  ];
  return (
    <Section title="Flavors" subtitle={subtitle.filter(Boolean).join(' ')}>
      {flavors.map((flavor) => (
        <FlavorRow key={flavor.tag} bars={bars} {...flavor} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  meters: { flexDirection: 'row', gap: SPACING.lg },
  meter: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
