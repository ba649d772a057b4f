import { Platform } from 'react-native';
import { z } from 'zod';

import { parseEnvironment } from '../../functions/shared/parseEnvironment.js';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
});

/** Returns the production configuration, or throws an error that names each missing variable. */
export function readConfig() {
  // Expo inlines a variable only where the source spells out its name.
  const environment = parseEnvironment(environmentSchema, {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return {
    apiUrl: environment.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
    googleClientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    firebase: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
  };
}
