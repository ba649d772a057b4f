const USER_MESSAGES = {
  offline: "You're offline. Check your connection and try again.",
  timeout: 'Nibnote took too long to answer. Try again.',
  unreachable: "Nibnote can't be reached. Check your connection and try again.",
  unauthenticated: 'Your session has ended. Sign in again.',
  not_found: "We couldn't find that any more.",
  premium_required: 'This is part of Nibnote Premium.',
  rate_limited: "That's the limit for now. Try again later.",
};
const DEFAULT_USER_MESSAGE = 'Something went wrong. Try again in a moment.';

/**
 * A failed API call. `code` is the server's error code, or one of `offline`, `timeout`,
 * `unreachable`, `cancelled` and `bad_response`. `details` is the server's whole error object.
 */
export class RequestError extends Error {
  constructor(code, message, { status = null, details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Returns the cause of `error` in the user's words. */
export function getUserMessage(error) {
  return USER_MESSAGES[error.code] ?? DEFAULT_USER_MESSAGE;
}

export function isConnectionError(error) {
  return ['offline', 'timeout', 'unreachable'].includes(error?.code);
}
