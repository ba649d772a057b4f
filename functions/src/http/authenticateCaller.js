import { z } from 'zod';

import { idSchema } from '../../shared/schemas/fieldSchemas.js';
import { ApiError } from './ApiError.js';
import { parseInput } from './parseInput.js';

const headersSchema = z.object({ 'X-Device-Id': idSchema });

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/invalid-uid',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyToken(auth, authorization, checksRevocation) {
  const [, idToken] = /^Bearer (\S+)$/i.exec(authorization) ?? [];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'Authorization must have the form "Bearer <ID token>"');
  }
  try {
    return await auth.verifyIdToken(idToken, checksRevocation);
  } catch (error) {
    if (!REJECTED_TOKEN_CODES.includes(error.code)) throw error;
    throw new ApiError('unauthenticated', `The ID token was rejected with ${error.code}`, {
      reason: error.code,
    });
  }
}

/** The platform appends the peer address; earlier X-Forwarded-For entries come from the client. */
export function getIpAddress(request) {
  return request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? null;
}

/**
 * Returns `{ deviceId, userId, token, ipAddress }` for a request that satisfies `call.access`.
 * `userId` and `token` (the decoded ID token) are null for a guest.
 */
export async function authenticateCaller(auth, request, call) {
  const authorization = request.get('Authorization');
  // The revocation check costs a request to Firebase Authentication; catalog reads skip it.
  const token =
    authorization === undefined
      ? null
      : await verifyToken(auth, authorization, !call.readsCatalogOnly);

  if (call.access !== 'guest' && !token) {
    throw new ApiError('unauthenticated', 'This call requires an Authorization header');
  }
  if (call.access === 'curator' && token.curator !== true) {
    throw new ApiError('permission_denied', 'This call requires the curator claim');
  }

  const headers = parseInput(headersSchema, { 'X-Device-Id': request.get('X-Device-Id') });
  return {
    deviceId: headers['X-Device-Id'],
    userId: token?.uid ?? null,
    token,
    ipAddress: getIpAddress(request),
  };
}
