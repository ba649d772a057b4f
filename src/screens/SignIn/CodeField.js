import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CODE_LENGTH } from '../../../functions/shared/schemas/authSchemas.js';
import { AppText } from '../../components/AppText.js';
import { RADIUS, SPACING } from '../../theme.js';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_item, index) => index);

/** One box for each digit, under a single transparent input so that paste and autofill work. */
export function CodeField({ code, error, onChangeCode }) {
  const { colors } = useTheme();

  function getBorderColor(index) {
    if (error) return colors.error;
    return index === code.length ? colors.primary : colors.outlineVariant;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="headlineMedium">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          value={code}
          onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="bodySmall" tone="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginBottom: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
