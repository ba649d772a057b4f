import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FormTextField } from '../../components/FormTextField.js';
import { SheetContent } from '../../components/SheetContent.js';
import { COCOA_RANGES, formatCocoaRange } from '../../domain/cocoaRanges.js';
import { SPACING } from '../../theme.js';

function createBoundSchema(emptyValue) {
  return z
    .string()
    .trim()
    .regex(/^(100|\d{0,2})$/, 'Enter a whole number from 0 to 100.')
    .transform((digits) => (digits === '' ? emptyValue : Number(digits)));
}

const rangeSchema = z
  .object({ minCocoaPercent: createBoundSchema(0), maxCocoaPercent: createBoundSchema(100) })
  .refine((range) => range.minCocoaPercent <= range.maxCocoaPercent, {
    path: ['maxCocoaPercent'],
    error: "This can't be lower than From.",
  });

export function CocoaRangeSheet({ range, onChange, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: {
      minCocoaPercent: String(range.minCocoaPercent ?? ''),
      maxCocoaPercent: String(range.maxCocoaPercent ?? ''),
    },
  });
  const fieldProps = { control, inputMode: 'numeric', maxLength: 3, style: styles.field };

  function applyRange(nextRange) {
    onChange(nextRange);
    onClose();
  }

  return (
    <BottomSheet title="Cocoa %" onClose={onClose}>
      <SheetContent>
        <ChipRow>
          {COCOA_RANGES.map((presetRange) => (
            <Chip
              key={presetRange.minCocoaPercent}
              label={formatCocoaRange(presetRange)}
              isSelected={formatCocoaRange(presetRange) === formatCocoaRange(range)}
              onPress={() => applyRange(presetRange)}
            />
          ))}
        </ChipRow>
        <View style={styles.fields}>
          <FormTextField name="minCocoaPercent" label="From" placeholder="0" {...fieldProps} />
          <FormTextField name="maxCocoaPercent" label="To" placeholder="100" {...fieldProps} />
        </View>
        <AppButton label="Apply" onPress={handleSubmit(applyRange)} />
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
