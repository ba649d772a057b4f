import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { execa } from 'execa';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/backend/addresses.js';
import { getExpoEnvironment } from '../../dev/backend/getExpoEnvironment.js';
import { REPOSITORY_ROOT } from '../../dev/backend/repositoryRoot.js';

/** Builds the browser preview, serves it on a free port and returns its URL. */
export async function servePreview(onExit) {
  const devDirectory = path.join(REPOSITORY_ROOT, 'dev');
  console.log('Building the browser preview...');
  await execa('expo', ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: devDirectory,
    env: getExpoEnvironment(),
    preferLocal: true,
  });

  const server = createServer(sirv(path.join(devDirectory, 'dist'), { single: true })).listen(
    0,
    LOOPBACK_HOST,
  );
  await once(server, 'listening');
  onExit(() => server.close());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
