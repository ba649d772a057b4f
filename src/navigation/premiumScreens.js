import { ROUTES } from '../constants/routes.js';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen.js';
import { MODAL_OPTIONS } from './screenOptions.js';

export const premiumScreens = [
  { name: ROUTES.paywall, component: PaywallScreen, options: MODAL_OPTIONS },
];
