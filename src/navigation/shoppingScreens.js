import { ROUTES } from '../constants/routes.js';
import { BarDetailScreen } from '../screens/BarDetail/BarDetailScreen.js';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen.js';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen.js';
import { SLIDE_UP_OPTIONS } from './screenOptions.js';

export const shoppingScreens = [
  { name: ROUTES.welcome, component: WelcomeScreen },
  { name: ROUTES.scanner, component: ScannerScreen, options: SLIDE_UP_OPTIONS },
  { name: ROUTES.barDetail, component: BarDetailScreen },
];
