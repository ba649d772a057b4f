import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Chip } from '../../components/Chip.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useScanQuota } from '../../hooks/useScanQuota.js';
import { SPACING } from '../../theme.js';

export function ScanCountChip() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { scanCount, scanLimit } = useScanQuota();
  const isLargeText = useIsLargeText();
  const countText = `${scanCount}/${scanLimit}`;
  return (
    <Chip
      icon="barcode-scan"
      label={isLargeText ? countText : `${countText} today`}
      aria-label={`${scanCount} of ${scanLimit} scans used today`}
      isSelected
      selectedColor={colors.surface}
      style={styles.chip}
      onPress={() => navigation.navigate(ROUTES.profile)}
    />
  );
}

const styles = StyleSheet.create({ chip: { marginRight: SPACING.sm } });
