import axios from 'axios';

import { SECOND_MS } from '../../../functions/shared/durations.js';

/** A merge moves journal entries before it responds, so the app's timeout would be too short. */
export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** The error has the fields of the API's error body; `code` is `network` if there is none. */
function toApiError(cause) {
  const { message = cause.message, ...details } = cause.response?.data?.error ?? {
    code: 'network',
  };
  return Object.assign(new Error(message, { cause }), details);
}

/** Returns `callApi(callName, input, { signal })`, which resolves to the response body. */
export function createApiClient({ auth, apiUrl }) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Device-Id': crypto.randomUUID() },
  });

  return async function callApi(callName, input = {}, { signal } = {}) {
    try {
      const headers = { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
      return (await http.post(callName, input, { headers, signal })).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
