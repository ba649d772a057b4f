import { ROUTES } from '../constants/routes.js';
import { BackupScreen } from '../screens/Backup/BackupScreen.js';
import { RatingScreen } from '../screens/Rating/RatingScreen.js';
import { MODAL_OPTIONS } from './screenOptions.js';

export const journalScreens = [
  { name: ROUTES.rating, component: RatingScreen, options: MODAL_OPTIONS },
  { name: ROUTES.backup, component: BackupScreen },
];
