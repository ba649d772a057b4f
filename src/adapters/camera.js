import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SYMBOLOGIES } from '../../functions/shared/barcode.js';

const PHOTO_QUALITY = 0.8;
const BARCODE_SCANNER_SETTINGS = { barcodeTypes: SYMBOLOGIES };

function CameraPreview({ ref, isTorchOn = false, onBarcode, onError }) {
  const cameraViewRef = useRef(null);
  // Android restarts the camera whenever scanning is switched, so once on it stays on.
  const [isScanningOn, setIsScanningOn] = useState(false);
  if (onBarcode && !isScanningOn) setIsScanningOn(true);
  const reportBarcode = ({ data, type }) => onBarcode?.({ text: data, symbology: type });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraViewRef.current.takePictureAsync({ quality: PHOTO_QUALITY });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
      onBarcodeScanned={isScanningOn ? reportBarcode : undefined}
      onMountError={onError}
    />
  );
}

/**
 * `getPermission` and `requestPermission` resolve to `{ granted }`. `Preview` fills its parent and
 * holds the camera while mounted; it reports `onBarcode({ text, symbology })` repeatedly while a
 * code is in view, and its ref has `takePhoto()`, which resolves to a local URI.
 */
export const camera = {
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  Preview: CameraPreview,
};
