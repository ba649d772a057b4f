import { execa } from 'execa';

import { waitUntil } from '../testing/waitUntil.js';
import { getPorts, getPublicHost, LOOPBACK_HOST } from './addresses.js';
import { getExpoEnvironment } from './getExpoEnvironment.js';
import { REPOSITORY_ROOT } from './repositoryRoot.js';

const STARTUP_TIMEOUT_MS = 120_000;

/** Starts Expo's dev server on the dev entry point and returns its URL. */
export async function startExpo(onExit, { sampleBarcodes }) {
  const host = getPublicHost();
  const port = getPorts().expo;
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const subprocess = execa(
    'expo',
    ['start', 'dev', '--dev-client', hostOption, '--port', String(port)],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...getExpoEnvironment(), EXPO_PUBLIC_SAMPLE_BARCODES: JSON.stringify(sampleBarcodes) },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
    },
  );
  onExit(async () => {
    subprocess.kill();
    await subprocess;
  });

  const url = `http://${host}:${port}`;
  await waitUntil(() => fetch(`${url}/status`), { timeoutMs: STARTUP_TIMEOUT_MS });
  return url;
}
