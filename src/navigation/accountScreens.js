import { ROUTES } from '../constants/routes.js';
import { AboutScreen } from '../screens/Profile/AboutScreen.js';
import { DeleteAccountScreen } from '../screens/Profile/DeleteAccountScreen.js';
import { PasskeysScreen } from '../screens/Profile/PasskeysScreen.js';
import { SignInScreen } from '../screens/SignIn/SignInScreen.js';
import { MODAL_OPTIONS } from './screenOptions.js';

export const accountScreens = [
  { name: ROUTES.signIn, component: SignInScreen, options: MODAL_OPTIONS },
  { name: ROUTES.passkeys, component: PasskeysScreen },
  { name: ROUTES.about, component: AboutScreen },
  { name: ROUTES.deleteAccount, component: DeleteAccountScreen },
];
