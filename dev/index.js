import { registerRootComponent } from 'expo';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Platform } from 'react-native';

import { DevApp } from './app/DevApp.js';
import { createDevServices } from './fakes/createDevServices.js';

// Several native modules throw when a browser imports them, so each device loads on demand.
const device =
  Platform.OS === 'web'
    ? require('./app/createBrowserDevice.js').createBrowserDevice()
    : require('./app/createPhoneDevice.js').createPhoneDevice();

// Metro caches inlined variables in an export, so the screenshot script passes its own URLs.
const backendUrls = globalThis.nibnoteScreenshot?.backendUrls ?? {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL,
  authEmulatorUrl: process.env.EXPO_PUBLIC_DEV_AUTH_EMULATOR_URL,
};
const services = createDevServices(device, backendUrls);

// The screenshot script drives the fakes through this object.
globalThis.nibnote = {
  ...services,
  signIn: ({ email, password }) => signInWithEmailAndPassword(services.auth, email, password),
};
globalThis.nibnoteBeforeLaunch?.(globalThis.nibnote);

registerRootComponent(() => <DevApp services={services} />);
