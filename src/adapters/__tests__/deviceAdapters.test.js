import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { createRef } from 'react';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';
import { captureRef } from 'react-native-view-shot';

import { createFakeCamera } from '../../../dev/fakes/createFakeCamera.js';
import { camera } from '../camera.js';
import { haptics } from '../haptics.js';
import { lifecycle } from '../lifecycle.js';
import { links } from '../links.js';
import { network } from '../network.js';
import { readConfig } from '../readConfig.js';
import { sharing } from '../sharing.js';
import { snackbar } from '../snackbar.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-camera', () => ({
  Camera: {},
  CameraView: jest.fn(({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: 'file:///cache/photo.jpg' }) };
    return null;
  }),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const getCameraViewProps = () => CameraView.mock.lastCall[0];
const fakeCamera = createFakeCamera();

describe.each([
  ['real', camera, (data, type) => getCameraViewProps().onBarcodeScanned({ data, type })],
  ['fake', fakeCamera, fakeCamera.showBarcode],
])('the %s camera', (name, { Preview }, showBarcode) => {
  it('reports the text and symbology of a code', () => {
    const onBarcode = jest.fn();
    render(<Preview onBarcode={onBarcode} />);
    showBarcode('04252614', 'upc_e');
    expect(onBarcode).toHaveBeenCalledWith({ text: '04252614', symbology: 'upc_e' });
  });

  it('resolves a photo to a file URI', async () => {
    const ref = createRef();
    render(<Preview ref={ref} />);
    expect(await ref.current.takePhoto()).toMatch(/^file:\/\//);
  });
});

describe('camera', () => {
  it('turns native scanning off without a listener', () => {
    render(<camera.Preview />);
    expect(getCameraViewProps().onBarcodeScanned).toBeUndefined();
  });

  it('keeps native scanning on while the listener is paused', () => {
    const onBarcode = jest.fn();
    render(<camera.Preview onBarcode={onBarcode} />).rerender(<camera.Preview />);
    getCameraViewProps().onBarcodeScanned({ data: '04252614', type: 'upc_e' });
    expect(onBarcode).not.toHaveBeenCalled();
  });
});

describe('network', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('lifecycle', () => {
  it('reports only a change to the active state', () => {
    const listener = jest.fn();
    lifecycle.onForeground(listener);
    ['inactive', 'background', 'active'].forEach((appState) =>
      AppState.addEventListener.mock.lastCall[1](appState),
    );
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  it('tells the user when no browser opens', async () => {
    WebBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity'));
    await links.openUrl('https://example.org');
    expect(Snackbar.show.mock.lastCall[0].text).toBe("Couldn't open https://example.org");
  });

  it('reports the URL of an incoming link', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    Linking.addEventListener.mock.lastCall[1]({ url: 'nibnote://scan' });
    expect(listener).toHaveBeenCalledWith('nibnote://scan');
  });
});

describe('haptics', () => {
  it('plays the success pattern', () => {
    haptics.playSuccess();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('sharing', () => {
  it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
    'shares the capture %s as a file URI',
    async (path) => {
      captureRef.mockResolvedValue(path);
      await sharing.shareViewAsImage({}, { dialogTitle: 'Share' });
      expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
        'file:///tmp/card.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      );
    },
  );
});

describe('snackbar', () => {
  it('passes the text and action to the native view', () => {
    const action = { text: 'Undo', onPress: jest.fn() };
    snackbar.show({ text: 'Removed', action });
    expect(Snackbar.show.mock.lastCall[0]).toMatchObject({ text: 'Removed', action });
  });

  it('waits for a closing dialog on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    Snackbar.show.mockClear();
    snackbar.show({ text: 'Removed' });
    platform.restore();
    expect(Snackbar.show).not.toHaveBeenCalled();
    await waitFor(() => expect(Snackbar.show).toHaveBeenCalledTimes(1));
  });

  it('announces the text on iOS', () => {
    snackbar.show({ text: 'Saved' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });
});

describe('readConfig', () => {
  it('names a missing variable', () => {
    expect(readConfig).toThrow('EXPO_PUBLIC_API_URL is not set');
  });
});
