import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from './addresses.js';

const INSTALL_HINTS = {
  java: 'install Java 17 or later',
  firebase: 'install the Firebase CLI with "npm install --global firebase-tools@14"',
};

export function assertEmulatorProgramsInstalled() {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH; ${hint}.`);
    }
  }
}

export async function assertPortsFree(portsByService) {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      const message = `Port ${port} (${service}) is in use; stop that process or set PORT_OFFSET.`;
      throw new Error(message, { cause });
    }
    await once(server.close(), 'close');
  }
}

export function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .filter(Boolean)
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('"chromium" is not on PATH; install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}
