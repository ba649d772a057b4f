import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { ROUTES } from '../constants/routes.js';
import { useAppStore, useServices } from '../hooks/useRuntime.js';
import { accountScreens } from './accountScreens.js';
import { browseScreens } from './browseScreens.js';
import { createLinking } from './createLinking.js';
import { discoveryScreens } from './discoveryScreens.js';
import { journalScreens } from './journalScreens.js';
import { premiumScreens } from './premiumScreens.js';
import { shoppingScreens } from './shoppingScreens.js';
import { submissionScreens } from './submissionScreens.js';
import { TabNavigator } from './TabNavigator.js';
import { tastingScreens } from './tastingScreens.js';
import { usePendingScanRunner } from './usePendingScanRunner.js';

const STACK_SCREENS = [
  { name: ROUTES.tabs, component: TabNavigator },
  ...shoppingScreens,
  ...browseScreens,
  ...accountScreens,
  ...journalScreens,
  ...tastingScreens,
  ...premiumScreens,
  ...discoveryScreens,
  ...submissionScreens,
];

const Stack = createNativeStackNavigator();

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function RootNavigator({ onReady }) {
  const theme = useTheme();
  const { links } = useServices();
  const hasSeenWelcome = useAppStore('preferences', (state) => state.hasSeenWelcome);
  const navigationRef = useNavigationContainerRef();
  const runPendingScan = usePendingScanRunner(navigationRef);
  const linking = useMemo(() => createLinking(links), [links]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  function handleReady() {
    onReady();
    runPendingScan();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={handleReady}
      onStateChange={runPendingScan}
    >
      <Stack.Navigator
        initialRouteName={hasSeenWelcome ? ROUTES.tabs : ROUTES.welcome}
        screenOptions={{ headerShown: false }}
      >
        {STACK_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
