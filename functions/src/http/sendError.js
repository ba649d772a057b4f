import * as logger from 'firebase-functions/logger';

import { ApiError } from './ApiError.js';

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_argument', error.message);
  logger.error(`${request.method} ${request.path} failed`, error);
  return new ApiError('internal', 'The server could not complete the request');
}

/** Express error middleware that writes the API's error body. */
export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details } = toApiError(error, request);
  response.status(status).json({ error: { code, message, ...details } });
}
