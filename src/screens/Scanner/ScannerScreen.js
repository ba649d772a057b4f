import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { CameraButton } from '../../components/camera/CameraButton.js';
import { CameraDeniedScreen } from '../../components/camera/CameraDeniedScreen.js';
import { CameraScreen } from '../../components/camera/CameraScreen.js';
import { Viewfinder } from '../../components/camera/Viewfinder.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCount } from '../../domain/formatText.js';
import { useCameraPermission } from '../../hooks/useCameraPermission.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useScanQuota } from '../../hooks/useScanQuota.js';
import { useViewer } from '../../hooks/useViewer.js';
import { GUTTER, SPACING } from '../../theme.js';
import { LookupOutcome } from './LookupOutcome.js';
import { TypedBarcodeSheet } from './TypedBarcodeSheet.js';
import { useBarcodeLookup } from './useBarcodeLookup.js';

function useRemainingScansText() {
  const { isPremium } = useViewer();
  const { scanCount, scanLimit } = useScanQuota({ refreshesFromServer: true });
  const remainingCount = Math.max(scanLimit - scanCount, 0);
  return `${formatCount(remainingCount, isPremium ? 'scan' : 'free scan')} left today`;
}

/** Route params: `barcode`, with `symbology` and `scanId` for a PendingScan, is looked up at once. */
export function ScannerScreen({ navigation, route }) {
  const lookup = useBarcodeLookup(route.params);
  const { phase } = lookup.state;
  const permission = useCameraPermission();
  const remainingScansText = useRemainingScansText();
  const [isTyping, setIsTyping] = useState(false);
  const isLookingUp = phase === 'lookingUp';
  const lookupHint = useIsSlow(isLookingUp) ? 'Still working…' : 'Looking it up…';
  const openTypedBarcodeSheet = () => setIsTyping(true);

  return (
    <>
      {permission === 'denied' && !isLookingUp ? (
        <CameraDeniedScreen>
          <AppButton
            mode="text"
            isCompact
            label="Type it"
            icon="keyboard-outline"
            onPress={openTypedBarcodeSheet}
          />
        </CameraDeniedScreen>
      ) : (
        <CameraScreen
          permission={permission}
          status={remainingScansText}
          onBarcode={phase === 'scanning' && !isTyping ? lookup.submitBarcode : undefined}
        >
          <Viewfinder
            hint={isLookingUp ? lookupHint : 'Point at the barcode'}
            isBusy={isLookingUp}
          />
          <View style={styles.actions}>
            <CameraButton
              icon="camera-outline"
              label="Photo of wrapper"
              disabled={isLookingUp}
              style={styles.action}
              onPress={() => navigation.replace(ROUTES.wrapperPhoto)}
            />
            <CameraButton
              icon="keyboard-outline"
              label="Type it"
              disabled={isLookingUp}
              style={styles.action}
              onPress={openTypedBarcodeSheet}
            />
          </View>
        </CameraScreen>
      )}
      {isTyping && (
        <TypedBarcodeSheet onSubmit={lookup.submitBarcode} onClose={() => setIsTyping(false)} />
      )}
      {phase !== 'scanning' && !isLookingUp && <LookupOutcome lookup={lookup} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER.list,
  },
  action: { flexGrow: 1 },
});
