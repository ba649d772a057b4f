import { once } from 'node:events';

import express from 'express';

import { LOOPBACK_HOST } from '../backend/addresses.js';

/**
 * Serves the two purchase lookups of the Play Developer API for one app. `responsesByToken` maps a
 * purchase token to its resource, or to an HTTP status code.
 */
export async function startPlayServer({ packageName, accessToken }) {
  const responsesByToken = new Map();

  function sendPurchase(request, response) {
    const isAuthorized = request.get('Authorization') === `Bearer ${accessToken}`;
    const isOwnApp = request.params.packageName === packageName;
    const purchase = (isOwnApp && responsesByToken.get(request.params.token)) || 400;
    const result = isAuthorized ? purchase : 401;
    if (typeof result === 'number') response.status(result).json({ error: { code: result } });
    else response.json(result);
  }

  const purchasesPath = '/androidpublisher/v3/applications/:packageName/purchases';
  const server = express()
    .get(`${purchasesPath}/subscriptionsv2/tokens/:token`, sendPurchase)
    .get(`${purchasesPath}/products/:productId/tokens/:token`, sendPurchase)
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  function stop() {
    server.close();
    server.closeAllConnections();
  }
  return { apiUrl: `http://${LOOPBACK_HOST}:${server.address().port}`, responsesByToken, stop };
}
