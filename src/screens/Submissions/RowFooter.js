import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { GUTTER, SPACING } from '../../theme.js';

const THUMBNAIL_COLUMN_WIDTH = 56 + SPACING.md;

/** A message and `actions` under a BarRow, aligned with its text. Buttons cannot nest in the row. */
export function RowFooter({ actions, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.footer, !isLargeText && styles.indented]}>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER.list, paddingBottom: SPACING.sm },
  indented: { paddingLeft: GUTTER.list + THUMBNAIL_COLUMN_WIDTH },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
