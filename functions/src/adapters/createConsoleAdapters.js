import { z } from 'zod';

import { parseEnvironment } from '../../shared/parseEnvironment.js';

const environmentSchema = z.object({ CONSOLE_FIREBASE_API_KEY: z.string() });

/** `consoleConfig` is served without authentication, so it must hold no secret. */
export function createConsoleAdapters(environment) {
  const { CONSOLE_FIREBASE_API_KEY } = parseEnvironment(environmentSchema, environment);
  return { consoleConfig: { firebaseApiKey: CONSOLE_FIREBASE_API_KEY } };
}
