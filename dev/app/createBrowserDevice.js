import AsyncStorage from '@react-native-async-storage/async-storage';
import { Dimensions } from 'react-native';

import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createFakeLinks } from '../fakes/createFakeLinks.js';

/** A browser reports a font scale of 1; screenshots set another for layouts that branch on it. */
function overrideFontScale(fontScale) {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** The browser preview's device: fakes, with localStorage so that data survives a reload. */
export function createBrowserDevice() {
  overrideFontScale(globalThis.nibnoteScreenshot?.fontScale ?? 1);
  return createFakeDevice({
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    links: { ...createFakeLinks(), openUrl: async (url) => globalThis.open(url, '_blank') },
  });
}
