import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { camera } from './camera.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { imagePicker } from './imagePicker.js';
import { lifecycle } from './lifecycle.js';
import { links } from './links.js';
import { network } from './network.js';
import { passkeys } from './passkeys.js';
import { secureStorage } from './secureStorage.js';
import { sharing } from './sharing.js';
import { snackbar } from './snackbar.js';
import { textRecognition } from './textRecognition.js';

/** The adapters that need only the phone, and no configuration. */
export const deviceAdapters = {
  camera,
  createUuid: randomUUID,
  files,
  haptics,
  imagePicker,
  keyValueStorage: AsyncStorage,
  lifecycle,
  links,
  network,
  passkeys,
  secureStorage,
  sharing,
  snackbar,
  textRecognition,
};
