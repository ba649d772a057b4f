import { StyleSheet, View } from 'react-native';

import { FREE_SCAN_LIMIT, PREMIUM_SCAN_LIMIT } from '../../../functions/shared/limits.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { WrapperFan } from '../../components/wrapper/WrapperFan.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACING } from '../../theme.js';

const FAN_HEIGHT = 108;

const HEADLINES_BY_REASON = {
  scanLimit: {
    title: `That's today's ${FREE_SCAN_LIMIT} free scans`,
    subtitle: "Upgrade and we'll open the bar you scanned.",
  },
  detail: {
    title: 'Taste more in every bar',
    subtitle: "See what's behind the flavor and the label.",
  },
  discovery: {
    title: 'Find your next favorite',
    subtitle: 'Picked from what you love, never sponsored.',
  },
  active: { title: 'You have Premium', subtitle: 'Everything is unlocked.' },
};
const DEFAULT_HEADLINE = { title: 'Nibnote Premium', subtitle: 'Get more from every bar.' };

const BENEFITS = [
  { icon: 'barcode-scan', text: `${PREMIUM_SCAN_LIMIT} scans a day` },
  { icon: 'chart-donut', text: 'Flavor wheels and ingredients explained' },
  { icon: 'compass-outline', text: 'Bars picked for your taste' },
  { icon: 'compare-horizontal', text: 'Search by flavor and compare bars' },
];

export function PremiumPitch({ reason, isCompact }) {
  const { title, subtitle } = HEADLINES_BY_REASON[reason] ?? DEFAULT_HEADLINE;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.pitch}>
      <View style={styles.headline}>
        {!isCompact && !isLargeText && <WrapperFan height={FAN_HEIGHT} />}
        <AppText role="heading" variant="headlineMedium" isCentered>
          {title}
        </AppText>
        <AppText tone="onSurfaceVariant" isCentered>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} size={20} tone="primary" />
            <AppText style={styles.benefitText}>{text}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.xl },
  headline: { gap: SPACING.xs },
  benefits: { gap: SPACING.sm - 2, paddingHorizontal: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
