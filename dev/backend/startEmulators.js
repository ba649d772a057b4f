import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { getPorts, getPublicHost, LOOPBACK_HOST, PROJECT_ID } from './addresses.js';
import { REPOSITORY_ROOT } from './repositoryRoot.js';

const READY_MESSAGE = 'All emulators ready';
const FUNCTION_LOG_PATTERN = /^>\s+(?!.*"severity":"(DEBUG|INFO)")|^⬢|follow this link/;
const SHUTDOWN_TIMEOUT_MS = 20_000;

function createEmulatorConfig() {
  const ports = getPorts();
  const clientFacingHost = getPublicHost() === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const internalEmulators = ['hub', 'logging', 'eventarc', 'tasks'].map((name) => [
    name,
    { host: LOOPBACK_HOST, port: ports[name] },
  ]);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host: clientFacingHost, port: ports.auth },
      functions: { host: clientFacingHost, port: ports.functions },
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      ...Object.fromEntries(internalEmulators),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Resolves when the CLI reports readiness, and from then on prints what the functions log. */
function waitUntilReady(subprocess) {
  return new Promise((resolve, reject) => {
    const startupLines = [];
    let isReady = false;
    createInterface({ input: subprocess.all }).on('line', (line) => {
      if (isReady && FUNCTION_LOG_PATTERN.test(line)) console.error(line);
      if (!isReady) startupLines.push(line);
      if (line.includes(READY_MESSAGE) || line.includes('Failed to load function')) {
        isReady = line.includes(READY_MESSAGE);
        if (isReady) resolve();
        else reject(new Error(`The functions did not load:\n${startupLines.join('\n')}`));
      }
    });
    subprocess.once('exit', () =>
      reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`)),
    );
  });
}

/** Starts the Auth, Firestore and Functions emulators and passes their cleanup to `onExit`. */
export async function startEmulators(onExit) {
  // The CLI resolves paths against the directory of its configuration file.
  const configPath = path.join(REPOSITORY_ROOT, `firebase.run-${getPorts().hub}.json`);
  await writeFile(configPath, JSON.stringify(createEmulatorConfig()));
  // The CLI keeps one locator file per project id in TMPDIR, which parallel runs must not share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'nibnote-'));

  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FORCE_COLOR: '0',
      },
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
      // In its own process group the CLI gets one signal; a second one would orphan Java.
      detached: true,
      forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
    },
  );
  onExit(async () => {
    subprocess.kill();
    await subprocess;
    // A CLI that stops while it loads the functions leaves that process behind in its group.
    await execa('kill', ['-KILL', '--', `-${subprocess.pid}`], { reject: false });
    await rm(configPath, { force: true });
    await rm(temporaryDirectory, { recursive: true, force: true });
  });
  await waitUntilReady(subprocess);
}
