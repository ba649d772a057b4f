import { StyleSheet, View } from 'react-native';

import { CameraDeniedScreen } from '../../components/camera/CameraDeniedScreen.js';
import { CameraScreen } from '../../components/camera/CameraScreen.js';
import { Viewfinder } from '../../components/camera/Viewfinder.js';
import { Touchable } from '../../components/Touchable.js';
import { useCameraPermission } from '../../hooks/useCameraPermission.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { CAMERA_COLORS, RADIUS, SPACING } from '../../theme.js';

const VIEWFINDER_HEIGHT = 440;
const SHUTTER_SIZE = 72;

export function WrapperCamera({ cameraRef, isReading, onTakePhoto }) {
  const permission = useCameraPermission();
  const readingHint = useIsSlow(isReading) ? 'Still working…' : 'Reading the wrapper…';
  if (permission === 'denied') return <CameraDeniedScreen />;

  return (
    <CameraScreen permission={permission} status="Doesn't use a scan" cameraRef={cameraRef}>
      <Viewfinder
        hint={isReading ? readingHint : 'Point at the front'}
        isBusy={isReading}
        height={VIEWFINDER_HEIGHT}
      />
      <Touchable
        aria-label="Take photo"
        disabled={isReading || permission !== 'granted'}
        style={styles.shutter}
        onPress={onTakePhoto}
      >
        <View style={styles.shutterFill} />
      </Touchable>
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: CAMERA_COLORS.foreground,
  },
  shutterFill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: CAMERA_COLORS.foreground },
});
