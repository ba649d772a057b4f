import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../shared/durations.js';
import { retryOnConflict } from '../firestore/retryOnConflict.js';
import { ApiError } from '../http/ApiError.js';

export const CEREMONY_TIMEOUT_MS = 5 * MINUTE_MS;

export function createPasskeyError(reason, message) {
  return new ApiError('invalid_argument', message, { reason });
}

export function listPasskeyPlatforms(passkeyConfig) {
  return ['ios', 'android'].filter((platform) => passkeyConfig?.[platform]);
}

function toAndroidOrigin(fingerprint) {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

/** Returns the relying party's `id` and the `origins` that the two apps report. */
export function getRelyingParty({ passkeyConfig }) {
  if (listPasskeyPlatforms(passkeyConfig).length === 0) {
    throw new ApiError('not_found', 'Passkeys are not configured on this server');
  }
  const { domain, ios, android } = passkeyConfig;
  const iosOrigins = ios ? [`https://${domain}`] : [];
  const androidOrigins = android?.fingerprints.map(toAndroidOrigin) ?? [];
  return { id: domain, origins: [...iosOrigins, ...androidOrigins] };
}

/** `parent` is the user's document for a registration, and the database for a sign-in. */
export async function storeChallenge({ getNow }, parent, challenge) {
  const challengeId = randomUUID();
  const expiresAt = new Date(getNow().getTime() + CEREMONY_TIMEOUT_MS);
  await parent.collection('passkeyChallenges').doc(challengeId).create({ challenge, expiresAt });
  return challengeId;
}

/** Uses up a stored challenge and returns what a WebAuthn response to it must match. */
export function consumeChallenge(services, parent, challengeId) {
  const { id, origins } = getRelyingParty(services);

  return retryOnConflict(async () => {
    const snapshot = await parent.collection('passkeyChallenges').doc(challengeId).get();
    if (!snapshot.exists || snapshot.get('expiresAt').toDate() <= services.getNow()) {
      throw createPasskeyError('passkey_rejected', 'challengeId is unknown, used or expired');
    }
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
    return {
      expectedChallenge: snapshot.get('challenge'),
      expectedOrigin: origins,
      expectedRPID: id,
    };
  });
}

/** Awaits a @simplewebauthn `verification`, which reports a mismatch by result or by throwing. */
export async function requireVerified(verification) {
  const result = await verification.catch((error) => {
    throw createPasskeyError('passkey_rejected', `credential is invalid: ${error.message}`);
  });
  if (!result.verified) {
    throw createPasskeyError('passkey_rejected', 'credential has an invalid signature');
  }
  return result;
}
