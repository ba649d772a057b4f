import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';
import helmet from 'helmet';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../console-build', import.meta.url));

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // Mantine writes its theme variables to a style element.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  // Imported bars link to images on their source's host.
  imgSrc: ["'self'", 'https:'],
  connectSrc: [
    "'self'",
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
  ],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the console's build under /console/. It is public; every call checks the role. */
export function createConsoleRouter({ consoleConfig, consoleDirectory = BUILD_DIRECTORY }) {
  const router = express.Router({ strict: true });
  // The target is relative, because the platform strips the function's own path from the URL.
  router.get('/console', (request, response) => response.redirect('console/'));
  router.use(
    '/console/',
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
      xFrameOptions: { action: 'deny' },
    }),
  );
  router.get('/console/config.json', (request, response) => response.json(consoleConfig));
  // Asset names contain a content hash.
  const assetOptions = { immutable: true, maxAge: '1y', redirect: false };
  router.use('/console/assets', express.static(join(consoleDirectory, 'assets'), assetOptions));
  // These validators derive from size and modification time, which two deployments can share.
  const pageOptions = { etag: false, lastModified: false, redirect: false };
  router.use('/console', express.static(consoleDirectory, pageOptions));
  return router;
}
