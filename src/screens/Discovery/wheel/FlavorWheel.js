import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../../components/AppText.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { GUTTER, SPACING } from '../../../theme.js';
import { listPetals } from './listPetals.js';
import { WheelDrawing } from './WheelDrawing.js';
import { getPetalAngle, getPoint } from './wheelGeometry.js';

const MAX_RADIUS = 112;
/** With less room than this beside the labels, they move into a legend below the wheel. */
const MIN_LABELLED_RADIUS = 76;
const MAX_LABELLED_PETAL_COUNT = 8;
const LABEL_WIDTH = 80;
const LABEL_HEIGHT = 34;
const LABEL_GAP = 8;
const DIAL_LABEL_DISTANCE = 60;
/** A label in a steeper direction than this extends past the top or bottom of the wheel. */
const STEEP_DIRECTION_Y = 0.75;

function PetalLabel({ petal, angle, radius, distance }) {
  const direction = getPoint(angle, 1);
  // -1 left of the wheel, 1 right of it, and 0 directly below it.
  const side = Math.abs(direction.x) < 0.1 ? 0 : Math.sign(direction.x);
  const anchor = getPoint(angle, distance);
  const style = {
    left: radius + anchor.x + ((side - 1) * LABEL_WIDTH) / 2,
    top: radius + anchor.y + ((direction.y - 1) * LABEL_HEIGHT) / 2,
  };
  const textProps = {
    variant: 'labelSmall',
    allowFontScaling: false,
    style: { textAlign: ['right', 'center', 'left'][side + 1] },
  };
  return (
    <View style={[styles.label, style]}>
      <AppText {...textProps}>{petal.label}</AppText>
      <AppText {...textProps} tone="onSurfaceVariant">
        {petal.intensityLabel}
      </AppText>
    </View>
  );
}

function LabelledWheel({ petals, angles, radius }) {
  const isDial = petals.length === 1;
  const directionsY = angles.map((angle) => getPoint(angle, 1).y);
  const hasLabelAbove = Math.min(...directionsY) < -STEEP_DIRECTION_Y;
  const hasLabelBelow = !isDial && Math.max(...directionsY) > STEEP_DIRECTION_Y;
  const distance = isDial ? DIAL_LABEL_DISTANCE : radius + LABEL_GAP;
  return (
    <View
      style={[
        styles.wheel,
        hasLabelAbove && styles.topClearance,
        hasLabelBelow && styles.bottomClearance,
      ]}
    >
      <WheelDrawing petals={petals} radius={radius} />
      {petals.map((petal, index) => (
        <PetalLabel
          key={petal.tag}
          petal={petal}
          angle={angles[index]}
          radius={radius}
          distance={distance}
        />
      ))}
    </View>
  );
}

function WheelWithLegend({ petals }) {
  return (
    <View style={styles.legend}>
      <View style={styles.wheel}>
        <WheelDrawing petals={petals} radius={MAX_RADIUS} />
      </View>
      {petals.map(({ tag, label, intensityLabel, color }) => (
        <View key={tag} style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="labelMedium" style={styles.legendText}>
            {label}{' '}
            <AppText variant="bodySmall" tone="onSurfaceVariant">
              {intensityLabel}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Shows each `{ tag, intensity }` of `flavorWheel` as a petal whose length is its intensity. */
export function FlavorWheel({ flavorWheel }) {
  const { colors } = useTheme();
  const halfWidth = useWindowDimensions().width / 2 - GUTTER.detail;
  const isLargeText = useIsLargeText();
  const petals = listPetals(flavorWheel, colors);
  const angles = petals.map((petal, index) => getPetalAngle(index, petals.length));
  const widestPointX = Math.max(...angles.map((angle) => Math.abs(getPoint(angle, 1).x)));
  const radius = Math.min(MAX_RADIUS, (halfWidth - LABEL_WIDTH) / widestPointX - LABEL_GAP);
  const hasRoomForLabels =
    !isLargeText && radius >= MIN_LABELLED_RADIUS && petals.length <= MAX_LABELLED_PETAL_COUNT;
  const description = petals.map(({ label, intensity }) => `${label} ${intensity} of 5`).join(', ');

  return (
    <View accessible role="img" aria-label={`Flavor wheel: ${description}`}>
      {hasRoomForLabels ? (
        <LabelledWheel petals={petals} angles={angles} radius={radius} />
      ) : (
        <WheelWithLegend petals={petals} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', marginTop: SPACING.md, marginBottom: SPACING.xs },
  topClearance: { marginTop: LABEL_HEIGHT },
  bottomClearance: { marginBottom: LABEL_HEIGHT + LABEL_GAP },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  legend: { gap: SPACING.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendText: { flex: 1 },
  swatch: { width: 14, height: 14, borderRadius: 7 },
});
