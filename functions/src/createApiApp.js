import compression from 'compression';
import cors from 'cors';
import express from 'express';

import { createBillingRouter } from './billing/createBillingRouter.js';
import { createConsoleRouter } from './curation/createConsoleRouter.js';
import { ApiError } from './http/ApiError.js';
import { createCallHandler } from './http/createCallHandler.js';
import { sendError } from './http/sendError.js';
import { createMediaRouter } from './media/createMediaRouter.js';
import { createPagesRouter } from './pages/createPagesRouter.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

/** Returns the Express app of the `api` function. The Functions runtime parses request bodies. */
export function createApiApp(services, calls) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  // Any origin is safe: credentials are bearer tokens, which a browser never attaches by itself.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));

  for (const [callName, call] of Object.entries(calls)) {
    app.post(`/${callName}`, createCallHandler(services, call));
  }
  app.use(createBillingRouter(services));
  app.use(createConsoleRouter(services));
  app.use(createMediaRouter(services));
  app.use(createPagesRouter(services));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
