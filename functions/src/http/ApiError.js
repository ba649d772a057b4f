const HTTP_STATUS_BY_CODE = {
  invalid_argument: 400,
  unauthenticated: 401,
  permission_denied: 403,
  premium_required: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** A failure that the API reports as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_CODE[code];
    this.details = details;
  }
}

/** Returns a 400 error for one request field, in the same form as a schema violation. */
export function createFieldError(field, problem) {
  const message = `${field} ${problem}`;
  return new ApiError('invalid_argument', message, { fields: { [field]: message } });
}
