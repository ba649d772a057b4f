import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../../functions/shared/limits.js';
import { AppText } from '../../components/AppText.js';
import { Section } from '../../components/Section.js';
import { TextField } from '../../components/TextField.js';
import { formatCount, formatNumber } from '../../domain/formatText.js';
import { SPACING } from '../../theme.js';

/** It sets no `maxLength`, which would silently cut the end off a pasted note. */
export function NoteInput({ ref, value, onChange }) {
  // The schema counts code points, so an emoji is one character and not two.
  const characterCount = [...value].length;
  const excessLength = characterCount - MAX_NOTE_LENGTH;
  const isTooLong = excessLength > 0;
  return (
    <Section title="Private note">
      <View style={styles.field}>
        <TextField
          ref={ref}
          multiline
          isLabelHidden
          label="Private note"
          placeholder="Only you can see this."
          value={value}
          error={isTooLong && `Shorten your note by ${formatCount(excessLength, 'character')}.`}
          onChangeText={onChange}
        />
        <AppText
          variant="bodySmall"
          tone={isTooLong ? 'error' : 'onSurfaceVariant'}
          style={styles.counter}
        >
          {`${formatNumber(characterCount)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  counter: { alignSelf: 'flex-end' },
});
