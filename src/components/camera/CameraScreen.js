import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useRuntime.js';
import { CAMERA_COLORS, GUTTER, HEADER_HEIGHT, SPACING } from '../../theme.js';
import { AppText } from '../AppText.js';
import { Notice } from '../Notice.js';
import { Screen } from '../Screen.js';
import { CameraButton } from './CameraButton.js';

/** The camera picture with Close, a `status` pill and the torch. `children` fill the rest. */
export function CameraScreen({ permission, status, cameraRef, onBarcode, children }) {
  const { camera } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // Unmounting the preview releases the camera while another screen is on top.
  const isFocused = useIsFocused();

  return (
    <Screen style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && permission === 'granted' && (
        <camera.Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onBarcode={onBarcode}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      <View style={styles.header}>
        <CameraButton
          icon="close"
          label="Close"
          isLabelHidden
          onPress={() => navigation.goBack()}
        />
        {Boolean(status) && (
          <View style={styles.status}>
            <AppText
              variant="labelMedium"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.statusText}
            >
              {status}
            </AppText>
          </View>
        )}
        <CameraButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          isLabelHidden
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {hasCameraFailed && (
        <Notice
          isError
          message="The camera didn't start. Another app may be using it."
          style={styles.notice}
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: CAMERA_COLORS.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER.list,
  },
  status: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 20,
    backgroundColor: CAMERA_COLORS.control,
  },
  statusText: { color: CAMERA_COLORS.foreground },
  notice: { margin: GUTTER.list },
});
