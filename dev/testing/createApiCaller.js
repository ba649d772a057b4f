import { randomUUID } from 'node:crypto';

import { getBackendUrls } from '../backend/addresses.js';

/** Returns an HTTP client of the API that acts as one device, signed in when given an `idToken`. */
export function createApiCaller({
  apiUrl = getBackendUrls().apiUrl,
  deviceId = randomUUID(),
  idToken,
} = {}) {
  /** Resolves to `{ status, body }` for any status. */
  async function send(callName, input = {}) {
    const response = await fetch(`${apiUrl}/${callName}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Device-Id': deviceId,
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify(input),
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }

  /** Resolves to the response body, and rejects unless the status is 200. */
  async function call(callName, input) {
    const { status, body } = await send(callName, input);
    if (status !== 200) throw new Error(`${callName} returned ${status}: ${body.error.message}`);
    return body;
  }

  return { deviceId, send, call };
}
