import { ROUTES } from '../constants/routes.js';
import { BarListScreen } from '../screens/Browse/BarListScreen.js';
import { MakerDirectoryScreen } from '../screens/Browse/MakerDirectoryScreen.js';
import { MakerScreen } from '../screens/Browse/MakerScreen.js';
import { OriginDirectoryScreen } from '../screens/Browse/OriginDirectoryScreen.js';
import { OriginScreen } from '../screens/Browse/OriginScreen.js';
import { WrapperPhotoScreen } from '../screens/WrapperPhoto/WrapperPhotoScreen.js';
import { SLIDE_UP_OPTIONS } from './screenOptions.js';

export const browseScreens = [
  { name: ROUTES.barList, component: BarListScreen },
  { name: ROUTES.makerDirectory, component: MakerDirectoryScreen },
  { name: ROUTES.maker, component: MakerScreen },
  { name: ROUTES.originDirectory, component: OriginDirectoryScreen },
  { name: ROUTES.origin, component: OriginScreen },
  { name: ROUTES.wrapperPhoto, component: WrapperPhotoScreen, options: SLIDE_UP_OPTIONS },
];
