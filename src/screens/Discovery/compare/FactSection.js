import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../../components/AppText.js';
import { Section } from '../../../components/Section.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { SPACING } from '../../../theme.js';
import { listComparedFacts } from './listComparedFacts.js';

/** Two columns; at large text sizes the values stack, each under the name of its bar. */
function FactRow({ bars, label, values, isLongText, missingText = 'Not listed' }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const description = bars.map((bar, index) => `${bar.name}: ${values[index] || missingText}`);

  return (
    <View
      accessible
      aria-label={[label, ...description].join('. ')}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <AppText variant="labelSmall" tone={isLargeText ? 'primary' : 'onSurfaceVariant'}>
        {label}
      </AppText>
      <View style={isLargeText ? styles.stack : styles.columns}>
        {values.map((value, index) => (
          <View key={index} style={!isLargeText && styles.column}>
            {isLargeText && (
              <AppText variant="bodySmall" tone="onSurfaceVariant">
                {bars[index].name}
              </AppText>
            )}
            <AppText
              variant={value && !isLongText ? 'titleSmall' : 'bodyMedium'}
              tone={value ? 'onSurface' : 'onSurfaceVariant'}
            >
              {value || missingText}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Compares `facts` of two `bars`. It is hidden when neither bar has any of them. */
export function FactSection({ title, subtitle, facts, bars }) {
  const comparedFacts = listComparedFacts(facts, bars);
  if (comparedFacts.length === 0) return null;
  return (
    <Section title={title} subtitle={subtitle}>
      <View>
        {comparedFacts.map((fact) => (
          <FactRow key={fact.label} bars={bars} {...fact} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.sm + 2, borderTopWidth: 1 },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  stack: { gap: SPACING.sm },
});
