import { v4 as createUuid } from 'uuid';

import { createFakeBilling } from './createFakeBilling.js';
import { createFakeCamera } from './createFakeCamera.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeGoogleSignIn } from './createFakeGoogleSignIn.js';
import { createFakeImagePicker } from './createFakeImagePicker.js';
import { createFakeLifecycle } from './createFakeLifecycle.js';
import { createFakeLinks } from './createFakeLinks.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { createFakePasskeys } from './createFakePasskeys.js';
import { createFakeSecureStorage } from './createFakeSecureStorage.js';
import { createFakeSharing } from './createFakeSharing.js';
import { createFakeSnackbar } from './createFakeSnackbar.js';
import { createFakeTextRecognition } from './createFakeTextRecognition.js';
import { createHttpFaults } from './createHttpFaults.js';
import { createMemoryStorage } from './createMemoryStorage.js';

/** Returns a fake of every adapter. Like a phone, it keeps its state across launches of the app. */
export function createFakeDevice(overrides) {
  return {
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    createUuid: () => createUuid(),
    files: createFakeFiles(),
    googleSignIn: createFakeGoogleSignIn(),
    haptics: { playSuccess() {}, playSelection() {} },
    httpFaults: createHttpFaults(),
    imagePicker: createFakeImagePicker(),
    keyValueStorage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    passkeys: createFakePasskeys(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    snackbar: createFakeSnackbar(),
    textRecognition: createFakeTextRecognition(),
    ...overrides,
  };
}
