import { parseArgs } from 'node:util';

import { getBackendUrls, getPorts } from '../backend/addresses.js';
import { findLanAddress } from '../backend/findLanAddress.js';
import { listSampleBarcodes } from '../backend/listSampleBarcodes.js';
import { assertPortsFree } from '../backend/prerequisites.js';
import { runCommand, waitForSignal } from '../backend/runCommand.js';
import { startBackend } from '../backend/startBackend.js';
import { startExpo } from '../backend/startExpo.js';
import { startConsole } from '../console/startConsole.js';
import { TEST_LOGINS } from '../seed/testLogins.js';

function printSummary({ expoUrl, consoleUrl, sampleBarcodes, isLan }) {
  const phoneHint = isLan
    ? `open ${expoUrl} in the development build`
    : 'restart with "npm run dev -- --lan"';
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email, password }]) => `  ${role.padEnd(8)} ${email}  ${password}`,
  );
  const barcodes = sampleBarcodes.map(({ label, barcode }) => `  ${barcode.padEnd(14)} ${label}`);
  console.log(`
Nibnote is running. Press Ctrl-C to stop.
  Browser preview  ${expoUrl}
  Phone            ${phoneHint}
  Curator console  ${consoleUrl}
  API              ${getBackendUrls().apiUrl}

Test logins
${logins.join('\n')}

Sample barcodes
${barcodes.join('\n')}
`);
}

await runCommand(async (onExit) => {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  if (options.lan) process.env.NIBNOTE_LAN_HOST ??= findLanAddress();
  await assertPortsFree(getPorts());

  const services = await startBackend(onExit, {
    catalogDirectory: process.env.CATALOG_DIRECTORY,
    printsMail: true,
  });
  const sampleBarcodes = await listSampleBarcodes(services);
  const [expoUrl, consoleUrl] = await Promise.all([
    startExpo(onExit, { sampleBarcodes }),
    startConsole(onExit),
  ]);
  printSummary({ expoUrl, consoleUrl, sampleBarcodes, isLan: options.lan });
  await waitForSignal();
});
