import { Router } from 'express';

import { createAccountDeletionRouter } from './createAccountDeletionRouter.js';
import { renderPrivacyPage } from './renderPrivacyPage.js';
import { renderTermsPage } from './renderTermsPage.js';
import { sendPage } from './sendPage.js';

function createAssetLinks({ packageName, fingerprints }) {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: packageName,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** Serves the pages that the stores require, and the files that tie the apps to the domain. */
export function createPagesRouter(services) {
  const { operator, passkeyConfig } = services;
  // The pages link to each other by relative URL, which a trailing slash would break.
  const router = Router({ strict: true });

  router.get('/privacy', (request, response) => sendPage(response, renderPrivacyPage(operator)));
  router.get('/terms', (request, response) => sendPage(response, renderTermsPage(operator)));
  router.use(createAccountDeletionRouter(services));

  if (passkeyConfig?.ios) {
    router.get('/.well-known/apple-app-site-association', (request, response) =>
      response.json({ webcredentials: { apps: [passkeyConfig.ios.appId] } }),
    );
  }
  if (passkeyConfig?.android) {
    router.get('/.well-known/assetlinks.json', (request, response) =>
      response.json(createAssetLinks(passkeyConfig.android)),
    );
  }
  return router;
}
