import { ROUTES } from '../constants/routes.js';
import { GuidedTastingScreen } from '../screens/GuidedTasting/GuidedTastingScreen.js';
import { ShareRatingScreen } from '../screens/ShareRating/ShareRatingScreen.js';
import { TasteProfileScreen } from '../screens/TasteProfile/TasteProfileScreen.js';
import { MODAL_OPTIONS } from './screenOptions.js';

export const tastingScreens = [
  { name: ROUTES.guidedTasting, component: GuidedTastingScreen, options: MODAL_OPTIONS },
  { name: ROUTES.shareRating, component: ShareRatingScreen, options: MODAL_OPTIONS },
  { name: ROUTES.tasteProfile, component: TasteProfileScreen },
];
