import { ApiError } from './ApiError.js';
import { authenticateCaller } from './authenticateCaller.js';
import { parseInput } from './parseInput.js';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/**
 * Returns the Express handler of one call.
 *
 * @param {object} call
 * @param {'guest' | 'account' | 'curator'} call.access The least privileged caller it accepts.
 * @param {object} call.schema The zod schema of the request body.
 * @param {Function} call.handle `(services, caller, input)`, resolving to the response body.
 * @param {number} [call.maxBodyBytes]
 * @param {boolean} [call.readsCatalogOnly] Skips the token revocation check.
 */
export function createCallHandler(services, call) {
  const maxBodyBytes = call.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;

  return async function handleCall(request, response) {
    const bodyBytes = request.rawBody?.length ?? 0;
    if (bodyBytes > maxBodyBytes) {
      throw new ApiError(
        'payload_too_large',
        `body must have at most ${maxBodyBytes} bytes, received ${bodyBytes}`,
      );
    }
    if (bodyBytes > 0 && !request.is('application/json')) {
      throw new ApiError(
        'invalid_argument',
        `Content-Type must be application/json, received ${request.get('Content-Type')}`,
      );
    }
    const caller = await authenticateCaller(services.auth, request, call);
    const input = parseInput(call.schema, request.body ?? {});
    response.json((await call.handle(services, caller, input)) ?? {});
  };
}
