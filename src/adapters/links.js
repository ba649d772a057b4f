import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** Outgoing links (`openUrl`, `openSettings`) and incoming ones (`getInitialUrl`, `subscribe`). */
export const links = {
  openUrl: (url) => WebBrowser.openBrowserAsync(url),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
