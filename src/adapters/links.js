import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { snackbar } from './snackbar.js';

/** Android rejects when no browser is installed, and no caller has a place for the error. */
async function openUrl(url) {
  try {
    await WebBrowser.openBrowserAsync(url);
  } catch {
    snackbar.show({ text: `Couldn't open ${url}` });
  }
}

/** Outgoing links (`openUrl`, `openSettings`) and incoming ones (`getInitialUrl`, `subscribe`). */
export const links = {
  openUrl,
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
