import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/Chip.js';
import { ChipRow } from '../../src/components/ChipRow.js';
import { UNKNOWN_BARCODE } from '../sampleCatalog/sampleBarcodes.js';

/** The dev command passes barcodes of the seeded catalog as JSON: `[{ label, barcode }]`. */
const SAMPLES = [
  ...JSON.parse(process.env.EXPO_PUBLIC_SAMPLE_BARCODES ?? '[]'),
  { label: 'Unknown bar', barcode: UNKNOWN_BARCODE },
  { label: 'In-store code', barcode: '2012345001992' },
];

/** Offers barcodes to hold in front of the fake camera while the app is scanning. */
export function SampleBarcodePicker({ camera }) {
  const isScanning = useStore(camera.store, (state) => state.isScanning);
  if (!isScanning) return null;
  return (
    <ChipRow isScrollable style={styles.picker}>
      {SAMPLES.map(({ label, barcode }) => (
        <Chip
          key={barcode}
          label={label}
          icon="barcode"
          isSelected
          onPress={() => camera.showBarcode(barcode)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ picker: { position: 'absolute', left: 0, right: 0, top: 72 } });
