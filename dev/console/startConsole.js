import { join } from 'node:path';

import { createServer } from 'vite';

import { getBackendUrls, getPorts, LOOPBACK_HOST } from '../backend/addresses.js';
import { assertPortsFree } from '../backend/prerequisites.js';
import { REPOSITORY_ROOT } from '../backend/repositoryRoot.js';
import { createDevConsoleAdapters } from '../functions/createDevConsoleAdapters.js';

/** Serves the curator console with hot reloading against the emulators, and returns its URL. */
export async function startConsole(onExit) {
  const port = getPorts().console;
  await assertPortsFree({ console: port });

  const connection = { ...getBackendUrls(), ...createDevConsoleAdapters().consoleConfig };
  const server = await createServer({
    configFile: join(REPOSITORY_ROOT, 'console/vite.config.js'),
    root: join(REPOSITORY_ROOT, 'dev/console'),
    publicDir: join(REPOSITORY_ROOT, 'console/public'),
    cacheDir: join(REPOSITORY_ROOT, 'node_modules/.vite'),
    define: { 'import.meta.env.EMULATOR_CONNECTION': JSON.stringify(connection) },
    logLevel: 'warn',
    server: { host: LOOPBACK_HOST, port, strictPort: true, fs: { allow: [REPOSITORY_ROOT] } },
  });
  onExit(() => server.close());
  await server.listen();
  return `http://${LOOPBACK_HOST}:${port}/`;
}
