import { REQUEST_TIMEOUT_MS } from '../constants/timeouts.js';
import { RequestError } from './RequestError.js';

function readResponseBody(callName, { status, data }) {
  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status === 200) return data;
  if (isJson && typeof data.error?.code === 'string') {
    throw new RequestError(data.error.code, data.error.message, { status, details: data.error });
  }
  // A gateway or captive portal answered, so the status says nothing about the request itself.
  throw new RequestError('bad_response', `${callName} received a non-API response (${status})`);
}

/** Settles like `operation(signal)`, but rejects at once on a timeout or on `callerSignal`. */
function runWithTimeout(callName, { timeoutMs, callerSignal }, operation) {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    function abort(code, message) {
      reject(new RequestError(code, message));
      controller.abort();
    }
    const timer = setTimeout(
      () => abort('timeout', `${callName} exceeded ${timeoutMs} ms`),
      timeoutMs,
    );
    controller.signal.addEventListener('abort', () => clearTimeout(timer));
    callerSignal?.addEventListener('abort', () => abort('cancelled', `${callName} was cancelled`));
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Returns `{ call(callName, input, options) }`, which rejects only with a RequestError. Options:
 * `signal`, `timeoutMs`, `onUploadProgress`; `isPublic` sends no token, so the call never waits
 * for Auth; `userId` fails the call unless that user is the one signed in.
 */
export function createApiClient({ http, deviceId, isOnline, getCredentials, onUnauthenticated }) {
  async function getAuthorizationHeader({ isPublic, userId }) {
    const credentials = isPublic ? null : await getCredentials();
    if (userId && credentials?.userId !== userId) {
      throw new RequestError('unauthenticated', `User ${userId} is not signed in`);
    }
    return credentials && { Authorization: `Bearer ${credentials.idToken}` };
  }

  async function send(callName, input, options, signal) {
    try {
      const response = await http.post(callName, input, {
        headers: { 'X-Device-Id': deviceId, ...(await getAuthorizationHeader(options)) },
        onUploadProgress: options.onUploadProgress,
        validateStatus: () => true,
        signal,
      });
      if (response.status === 401) onUnauthenticated();
      return readResponseBody(callName, response);
    } catch (cause) {
      if (cause instanceof RequestError) throw cause;
      throw new RequestError('unreachable', `${callName} failed: ${cause.message}`, { cause });
    }
  }

  async function call(callName, input = {}, options = {}) {
    if (!isOnline()) throw new RequestError('offline', `${callName} needs a connection`);
    const { timeoutMs = REQUEST_TIMEOUT_MS, signal: callerSignal } = options;
    if (callerSignal?.aborted) throw new RequestError('cancelled', `${callName} was cancelled`);
    return runWithTimeout(callName, { timeoutMs, callerSignal }, (signal) =>
      send(callName, input, options, signal),
    );
  }

  return { call };
}
