import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { RuntimeProvider } from './src/components/RuntimeProvider.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { DARK_THEME, LIGHT_THEME } from './src/theme.js';

const FONT_SOURCES = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <StatusBar style="auto" />
            <ErrorBoundary onError={SplashScreen.hide}>
              <RuntimeProvider services={services}>
                {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
              </RuntimeProvider>
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
