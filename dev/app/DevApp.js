import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App.js';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme.js';
import { DevMenu } from './DevMenu.js';
import { PreviewSnackbar } from './PreviewSnackbar.js';
import { SampleBarcodePicker } from './SampleBarcodePicker.js';

/** The app under the controls of its fakes, which screenshots hide. */
export function DevApp({ services }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isBrowser = Platform.OS === 'web';
  const showsControls = !globalThis.nibnoteScreenshot;
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App services={services} />
        <ThemeProvider theme={theme}>
          {isBrowser && <PreviewSnackbar snackbar={services.snackbar} />}
          {isBrowser && showsControls && <SampleBarcodePicker camera={services.camera} />}
          {showsControls && <DevMenu device={services} />}
        </ThemeProvider>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
