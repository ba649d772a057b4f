import { startMailServer } from '../mail/startMailServer.js';
import { seedCatalog } from '../seed/seedCatalog.js';
import { seedTestLogins } from '../seed/seedTestLogins.js';
import { createApiCaller } from '../testing/createApiCaller.js';
import { getPorts } from './addresses.js';
import { connectToEmulators } from './connectToEmulators.js';
import { assertEmulatorProgramsInstalled, assertPortsFree } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';

const WARM_WORKER_COUNT = 6;

/** The emulator starts a process for each concurrent request, which can outlast the app's timeout. */
function warmUpFunctions() {
  const search = () => createApiCaller().call('searchBars', { query: 'dark' });
  return Promise.all(Array.from({ length: WARM_WORKER_COUNT }, search));
}

/**
 * Starts the emulators and the mail server with fresh data, and returns the backend's services.
 * Without `catalogDirectory` the catalog is the invented sample, of `barCount` bars if given.
 */
export async function startBackend(
  onExit,
  { catalogDirectory, barCount, printsMail = false } = {},
) {
  const { expo: _expoPort, console: _consolePort, ...backendPorts } = getPorts();
  assertEmulatorProgramsInstalled();
  await assertPortsFree(backendPorts);

  console.log('Starting the emulators...');
  await startMailServer(onExit, { printsMail });
  await startEmulators(onExit);

  const services = connectToEmulators();
  await seedCatalog(services, { catalogDirectory, barCount });
  await warmUpFunctions();
  await seedTestLogins(services);
  return services;
}
