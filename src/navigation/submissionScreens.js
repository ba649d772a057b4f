import { ROUTES } from '../constants/routes.js';
import { AddBarScreen } from '../screens/AddBar/AddBarScreen.js';
import { SLIDE_UP_OPTIONS } from './screenOptions.js';

export const submissionScreens = [
  { name: ROUTES.addBar, component: AddBarScreen, options: SLIDE_UP_OPTIONS },
];
