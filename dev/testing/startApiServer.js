import { once } from 'node:events';

import express from 'express';

import { calls as apiCalls } from '../../functions/src/calls.js';
import { createApiApp } from '../../functions/src/createApiApp.js';
import { LOOPBACK_HOST } from '../backend/addresses.js';
import { connectToEmulators } from '../backend/connectToEmulators.js';

/** Parses JSON and keeps the bytes in `rawBody`, as the Functions runtime does. */
const parseBody = express.json({
  limit: '32mb',
  strict: false,
  verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
});

/**
 * Serves the API from this process against the emulators, for tests that replace a service such
 * as the clock. `options` are those of `connectToEmulators`.
 */
export async function startApiServer({ calls = apiCalls, ...options } = {}) {
  const app = express();
  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  const apiUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
  const services = connectToEmulators({ publicUrl: apiUrl, ...options });
  app.use(parseBody, createApiApp(services, calls));

  async function stop() {
    server.close();
    server.closeAllConnections();
    await services.firestore.terminate();
  }
  return { apiUrl, services, stop };
}
