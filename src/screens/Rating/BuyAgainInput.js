import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { SPACING } from '../../theme.js';

const ANSWERS = [
  { answer: true, label: 'Yes' },
  { answer: false, label: 'No' },
];

/** Pressing the selected answer again clears it to null. */
export function BuyAgainInput({ value, onChange }) {
  return (
    <View style={styles.row}>
      <AppText variant="titleMedium">Would buy again</AppText>
      <ChipRow>
        {ANSWERS.map(({ answer, label }) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Would buy again: ${label}`}
            icon={value === answer ? 'check' : undefined}
            isSelected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
