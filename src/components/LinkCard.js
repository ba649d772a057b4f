import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme.js';
import { ListItem } from './ListItem.js';

/** A ListItem on a card, such as a locked Premium feature. */
export function LinkCard({ style, ...props }) {
  const { colors } = useTheme();
  return <ListItem style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
    borderRadius: RADIUS.card,
  },
});
