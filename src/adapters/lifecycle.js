import { AppState } from 'react-native';

/** `onForeground(listener)` reports each return to the foreground and returns a cleanup. */
export const lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
