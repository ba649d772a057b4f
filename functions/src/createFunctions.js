import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { calls } from './calls.js';
import { createApiApp } from './createApiApp.js';
import { createServices } from './createServices.js';
import { runMaintenance } from './runMaintenance.js';

/**
 * Returns the deployable functions. `createAdapters` runs when an instance starts, because
 * configuration and `secrets` are unavailable while the CLI analyzes the source.
 */
export function createFunctions({ createAdapters, secrets = [] }) {
  const options = { region: 'us-central1', memory: '1GiB', secrets };
  let services;
  let app;

  onInit(() => {
    services = createServices(initializeApp(), createAdapters());
    app = createApiApp(services, calls);
  });

  return {
    api: onRequest(options, (request, response) => app(request, response)),
    maintenance: onSchedule({ ...options, schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      runMaintenance(services),
    ),
  };
}
