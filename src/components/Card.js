import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme.js';
import { Touchable } from './Touchable.js';

/** A rounded surface, which is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
});
