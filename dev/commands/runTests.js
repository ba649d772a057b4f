import { execa } from 'execa';

import { findChromium } from '../backend/prerequisites.js';
import { REPOSITORY_ROOT } from '../backend/repositoryRoot.js';
import { runCommand } from '../backend/runCommand.js';
import { startBackend } from '../backend/startBackend.js';

await runCommand(async (onExit) => {
  findChromium();
  await startBackend(onExit);
  const { exitCode } = await execa('jest', process.argv.slice(2), {
    cwd: REPOSITORY_ROOT,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return exitCode ?? 1;
});
