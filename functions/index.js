import { z } from 'zod';

import { parseEnvironment } from './shared/parseEnvironment.js';
import { AUTH_SECRETS, createAuthAdapters } from './src/adapters/createAuthAdapters.js';
import { createBillingAdapters } from './src/adapters/createBillingAdapters.js';
import { createConsoleAdapters } from './src/adapters/createConsoleAdapters.js';
import { createFunctions } from './src/createFunctions.js';

const environmentSchema = z.object({ PUBLIC_URL: z.url({ protocol: /^https$/ }) });

export const { api, maintenance } = createFunctions({
  secrets: AUTH_SECRETS,
  createAdapters: () => ({
    publicUrl: parseEnvironment(environmentSchema, process.env).PUBLIC_URL.replace(/\/$/, ''),
    ...createAuthAdapters(process.env),
    ...createBillingAdapters(process.env),
    ...createConsoleAdapters(process.env),
  }),
});
