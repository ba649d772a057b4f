import { useEffect, useImperativeHandle } from 'react';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from './createEmitter.js';
import { FakeCameraPicture } from './FakeCameraPicture.js';

/** `showBarcode` acts as a code coming into view. `store.isScanning` is true while the app listens. */
export function createFakeCamera() {
  const barcodeEmitter = createEmitter();
  const store = createStore(() => ({ isScanning: false }));

  function Preview({ ref, onBarcode }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///fake/wrapper.jpg' }));
    useEffect(() => {
      if (!onBarcode) return undefined;
      store.setState({ isScanning: true });
      const unsubscribe = barcodeEmitter.subscribe(onBarcode);
      return () => {
        unsubscribe();
        store.setState({ isScanning: false });
      };
    }, [onBarcode]);
    return <FakeCameraPicture />;
  }

  const camera = {
    store,
    isPermissionGranted: true,
    getPermission: async () => ({ granted: camera.isPermissionGranted }),
    requestPermission: () => camera.getPermission(),
    showBarcode: (text, symbology = 'ean13') => barcodeEmitter.emit({ text, symbology }),
    Preview,
  };
  return camera;
}
