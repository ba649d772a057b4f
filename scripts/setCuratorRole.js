import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { createServices } from '../functions/src/createServices.js';
import { grantCuratorRole, revokeCuratorRole } from '../functions/src/curation/curatorRole.js';

const USAGE = `Usage: npm run curator -- (grant | revoke) <email> [--project <id>]

  --project <id>  Firebase project of the account (default: GCLOUD_PROJECT)`;

const COMMANDS = new Map([
  ['grant', { run: grantCuratorRole, outcome: 'is a curator from their next sign-in' }],
  ['revoke', { run: revokeCuratorRole, outcome: 'is no longer a curator' }],
]);

async function setCuratorRole() {
  const options = { project: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [commandName, email] = positionals;
  const command = COMMANDS.get(commandName);
  if (!command || positionals.length !== 2) throw new Error(USAGE);
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error(`--project is required\n${USAGE}`);

  await command.run(createServices(initializeApp({ projectId }), {}), email);
  console.log(`${email} ${command.outcome} in project ${projectId}`);
}

try {
  await setCuratorRole();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
