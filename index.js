import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { createFirebaseAuth } from './src/adapters/createFirebaseAuth.js';
import { createGoogleSignIn } from './src/adapters/createGoogleSignIn.js';
import { createHttpClient } from './src/adapters/createHttpClient.js';
import { createMediaStore } from './src/adapters/createMediaStore.js';
import { createStoreBilling } from './src/adapters/createStoreBilling.js';
import { deviceAdapters } from './src/adapters/deviceAdapters.js';
import { readConfig } from './src/adapters/readConfig.js';

const config = readConfig();
const services = {
  ...deviceAdapters,
  apiUrl: config.apiUrl,
  http: createHttpClient(config.apiUrl),
  auth: createFirebaseAuth(config.firebase, deviceAdapters.secureStorage),
  googleSignIn: createGoogleSignIn(config.googleClientId),
  billing: createStoreBilling(),
  createMediaStore,
};

registerRootComponent(() => <App services={services} />);
