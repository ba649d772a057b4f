import { getBackendUrls } from '../backend/addresses.js';
import { runCommand, waitForSignal } from '../backend/runCommand.js';
import { startBackend } from '../backend/startBackend.js';

await runCommand(async (onExit) => {
  await startBackend(onExit, { catalogDirectory: process.env.CATALOG_DIRECTORY, printsMail: true });
  console.log(`Backend ready at ${getBackendUrls().apiUrl}`);
  await waitForSignal();
});
