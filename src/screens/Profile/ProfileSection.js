import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { SPACING } from '../../theme.js';

/** A heading over a card of ListItems. */
export function ProfileSection({ title, children }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingVertical: SPACING.sm } });
