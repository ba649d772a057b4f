import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ChipRow } from '../../components/ChipRow.js';
import { SPACING } from '../../theme.js';

/** Chips with a label and an error, laid out like a TextField. */
export function ChipField({ label, error, role, children }) {
  return (
    <View role={role} style={styles.field}>
      <AppText variant="labelMedium">{label}</AppText>
      <ChipRow>{children}</ChipRow>
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
