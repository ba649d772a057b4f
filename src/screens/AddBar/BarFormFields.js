import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { FormTextField } from '../../components/FormTextField.js';
import { SPACING } from '../../theme.js';
import { MakerField } from './MakerField.js';
import { MatchingBars } from './MatchingBars.js';
import { OriginsField } from './OriginsField.js';
import { TypeField } from './TypeField.js';

/** The fields in the order of a wrapper. Only the name and the type are required. */
export function BarFormFields({ form, isLocked, onLinked }) {
  const { control } = form;
  const inputProps = { control, editable: !isLocked };
  return (
    <>
      <FormTextField
        {...inputProps}
        name="barcode"
        label="Barcode"
        hint="Should match the digits on the wrapper."
        inputMode="numeric"
      />
      <MakerField form={form} editable={!isLocked} />
      <FormTextField
        {...inputProps}
        name="name"
        label="Name"
        placeholder="Required"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <MatchingBars control={control} onLinked={onLinked} />
      <TypeField control={control} />
      <FormTextField
        {...inputProps}
        name="cocoaPercent"
        label="Cocoa %"
        inputMode="numeric"
        accessory={
          <AppText aria-hidden tone="onSurfaceVariant" style={styles.unit}>
            %
          </AppText>
        }
      />
      <OriginsField control={control} />
      <FormTextField
        {...inputProps}
        name="ingredients"
        label="Ingredients"
        hint="As printed, with commas. Include any “may contain” line."
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ unit: { marginRight: SPACING.lg } });
