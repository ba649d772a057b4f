import { ROUTES } from '../constants/routes.js';

const LINK_CONFIG = {
  initialRouteName: ROUTES.tabs,
  screens: {
    [ROUTES.tabs]: {
      screens: {
        [ROUTES.home]: 'home',
        [ROUTES.search]: 'search',
        [ROUTES.myBars]: 'my-bars',
        [ROUTES.profile]: 'profile',
      },
    },
    [ROUTES.scanner]: 'scan',
    [ROUTES.wrapperPhoto]: 'wrapper-photo',
    [ROUTES.barDetail]: 'bars/:barId',
    [ROUTES.makerDirectory]: 'makers',
    [ROUTES.maker]: 'makers/:makerId',
    [ROUTES.originDirectory]: 'origins',
    [ROUTES.origin]: 'origins/:originId',
    [ROUTES.signIn]: 'sign-in',
    [ROUTES.about]: 'about',
    [ROUTES.tasteProfile]: 'taste-profile',
    [ROUTES.backup]: 'backup',
    [ROUTES.paywall]: 'premium',
    [ROUTES.addBar]: 'add-bar',
  },
};

/** Returns React Navigation's configuration for `nibnote://` links. */
export function createLinking(links) {
  return {
    prefixes: ['nibnote://'],
    config: LINK_CONFIG,
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
  };
}
