import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { useScanQuota } from '../../hooks/useScanQuota.js';
import { RADIUS, SPACING } from '../../theme.js';

export function ScanQuotaCard() {
  const { colors } = useTheme();
  const { scanCount, scanLimit } = useScanQuota({ refreshesFromServer: true });
  const usedPercent = Math.min(100, (100 * scanCount) / scanLimit);

  return (
    <Card
      accessible
      aria-label={`${scanCount} of ${scanLimit} scans used today`}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Icon name="barcode-scan" size={24} tone="primary" />
        <AppText variant="titleSmall" style={styles.title}>
          Scans today
        </AppText>
        <AppText variant="titleLarge">{`${scanCount}/${scanLimit}`}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View
          style={[styles.track, { width: `${usedPercent}%`, backgroundColor: colors.primary }]}
        />
      </View>
      <AppText variant="bodySmall" tone="onSurfaceVariant">
        Resets at midnight. Search is always free.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  track: { height: SPACING.sm, borderRadius: RADIUS.pill },
});
