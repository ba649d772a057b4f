import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { BarImage } from '../../components/BarImage.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { Notice } from '../../components/Notice.js';
import { toPreviewBar } from '../../domain/barFormValues.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useServices } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme.js';

const PREVIEW_SIZE = { width: 116, height: 148 };

/** The photo, or a wrapper drawn from the fields as the user fills them in. */
function WrapperPreview({ control, draftId }) {
  const values = useWatch({ control });
  return <BarImage bar={toPreviewBar(draftId, values)} {...PREVIEW_SIZE} />;
}

export function PhotoField({ control, draftId, picker }) {
  const { links } = useServices();
  const isLargeText = useIsLargeText();
  const { value: photoUri, onChange } = useController({ control, name: 'photoUri' }).field;
  const { status, isPicking, pickPhoto } = picker;

  return (
    <View style={styles.field}>
      <View style={isLargeText ? styles.column : styles.row}>
        <WrapperPreview control={control} draftId={draftId} />
        <View style={[styles.controls, !isLargeText && styles.filled]}>
          <AppText role="heading" variant="titleLarge">
            Wrapper photo
          </AppText>
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {photoUri ? 'Added, without any location data.' : 'The front, in good light.'}
          </AppText>
          <ChipRow style={styles.actions}>
            <Chip
              label={photoUri ? 'Retake' : 'Take photo'}
              icon="camera-outline"
              disabled={isPicking}
              onPress={() => pickPhoto('camera')}
            />
            {photoUri ? (
              <Chip label="Remove photo" icon="close" onPress={() => onChange(null)} />
            ) : (
              <Chip
                label="Choose photo"
                icon="image-outline"
                disabled={isPicking}
                onPress={() => pickPhoto('library')}
              />
            )}
          </ChipRow>
        </View>
      </View>
      {status === 'denied' && (
        <Notice
          icon="camera-off-outline"
          message="Camera access is off. Allow it in Settings, or choose a photo."
          action={{ label: 'Settings', onPress: () => links.openSettings() }}
        />
      )}
      {status === 'failed' && <Notice isError message="Couldn't read that photo. Try another." />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { gap: SPACING.md },
  controls: { gap: 2 },
  filled: { flex: 1 },
  actions: { marginTop: SPACING.sm },
});
