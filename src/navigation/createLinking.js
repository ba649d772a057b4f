import { getStateFromPath } from '@react-navigation/native';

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

const BARCODE_PATTERN = /^\d{8,14}$/;

/** Any app or web page can open a link, and the scanner spends a scan on its `barcode` param. */
const QUERY_PARAMETER_BY_PATHNAME = new Map([
  ['add-bar', { name: 'barcode', pattern: BARCODE_PATTERN }],
  ['my-bars', { name: 'tab', pattern: /^submissions$/ }],
  ['search', { name: 'unmatchedBarcode', pattern: BARCODE_PATTERN }],
  ['wrapper-photo', { name: 'unmatchedBarcode', pattern: BARCODE_PATTERN }],
]);

/** React Navigation would pass every query parameter of `path` to the screen. */
function removeUnsupportedParameters(path) {
  const [pathname, query = ''] = path.replace(/^\//, '').split('?');
  const parameter = QUERY_PARAMETER_BY_PATHNAME.get(pathname);
  if (!parameter) return pathname;
  const value = new URLSearchParams(query).get(parameter.name) ?? '';
  return parameter.pattern.test(value) ? `${pathname}?${parameter.name}=${value}` : pathname;
}

/** Returns React Navigation's configuration for `nibnote://` links. */
export function createLinking(links) {
  return {
    prefixes: ['nibnote://'],
    config: LINK_CONFIG,
    getStateFromPath: (path, config) => getStateFromPath(removeUnsupportedParameters(path), config),
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
  };
}
