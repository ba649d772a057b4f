import { HOUR_MS } from '../../shared/durations.js';
import { consumeRateLimit } from '../firestore/consumeRateLimit.js';
import { findUserById } from './authUsers.js';
import {
  CEREMONY_TIMEOUT_MS,
  consumeChallenge,
  createPasskeyError,
  getRelyingParty,
  requireVerified,
  storeChallenge,
} from './passkeyCeremony.js';
import { createPasskeyId, getPasskeyCollection } from './passkeyRepository.js';

const USER_ID_PATTERN = /^[A-Za-z0-9-]{1,128}$/;
const CHALLENGE_LIMIT = { name: 'passkey challenges an hour', maxCount: 300, windowMs: HOUR_MS };

async function findPasskey({ auth, firestore }, userId, credentialId) {
  // A custom token would recreate a deleted user, so the user has to exist too.
  if (!USER_ID_PATTERN.test(userId) || !(await findUserById(auth, userId))) return null;
  const passkeyId = createPasskeyId(credentialId);
  return (await getPasskeyCollection(firestore, userId).doc(passkeyId).get()).data() ?? null;
}

export async function startPasskeySignIn(services, { ipAddress, deviceId }) {
  const relyingParty = getRelyingParty(services);
  await consumeRateLimit(services, { ...CHALLENGE_LIMIT, subject: ipAddress ?? deviceId });

  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  const options = await generateAuthenticationOptions({
    rpID: relyingParty.id,
    timeout: CEREMONY_TIMEOUT_MS,
    userVerification: 'required',
  });
  const challengeId = await storeChallenge(services, services.firestore, options.challenge);
  return { challengeId, options };
}

export async function finishPasskeySignIn(services, caller, { challengeId, credential }) {
  const { auth, firestore, getNow } = services;
  const expectations = await consumeChallenge(services, firestore, challengeId);
  const userId = Buffer.from(credential.response.userHandle, 'base64url').toString();
  const passkey = await findPasskey(services, userId, credential.id);
  if (!passkey) {
    throw createPasskeyError('passkey_unknown', 'credential.id is not a registered passkey');
  }

  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      response: credential,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.counter,
      },
      ...expectations,
    }),
  );
  await getPasskeyCollection(firestore, userId)
    .doc(passkey.id)
    .update({ counter: authenticationInfo.newCounter, lastUsedAt: getNow().toISOString() });
  return { customToken: await auth.createCustomToken(userId) };
}
