import { MAX_PASSKEY_COUNT } from '../../shared/schemas/authSchemas.js';
import { ApiError } from '../http/ApiError.js';
import {
  CEREMONY_TIMEOUT_MS,
  consumeChallenge,
  getRelyingParty,
  requireVerified,
  storeChallenge,
} from './passkeyCeremony.js';
import {
  createPasskeyId,
  getPasskeyCollection,
  readPasskeys,
  toPasskeySummary,
} from './passkeyRepository.js';
import { getUserReference } from './userDocuments.js';

/** Returns the Auth `user` and their `passkeys`, or throws if the account cannot add another. */
async function readEligibleAccount({ auth, firestore }, userId) {
  const [user, passkeys] = await Promise.all([
    auth.getUser(userId),
    readPasskeys(firestore, userId),
  ]);
  if (user.email && !user.emailVerified) {
    throw new ApiError('permission_denied', 'A passkey requires a verified e-mail address', {
      reason: 'email_unverified',
    });
  }
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError('conflict', `An account can have at most ${MAX_PASSKEY_COUNT} passkeys`, {
      reason: 'passkey_limit',
    });
  }
  return { user, passkeys };
}

export async function startPasskeyRegistration(services, { userId }) {
  const relyingParty = getRelyingParty(services);
  const { user, passkeys } = await readEligibleAccount(services, userId);
  const userName = user.email ?? user.phoneNumber;

  const { generateRegistrationOptions } = await import('@simplewebauthn/server');
  const options = await generateRegistrationOptions({
    rpName: 'Nibnote',
    rpID: relyingParty.id,
    userID: Buffer.from(userId),
    userName,
    userDisplayName: userName,
    timeout: CEREMONY_TIMEOUT_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  const userReference = getUserReference(services.firestore, userId);
  return { challengeId: await storeChallenge(services, userReference, options.challenge), options };
}

export async function finishPasskeyRegistration(services, { userId }, input) {
  const { firestore, getNow } = services;
  await readEligibleAccount(services, userId);
  const userReference = getUserReference(firestore, userId);
  const expectations = await consumeChallenge(services, userReference, input.challengeId);

  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({ response: input.credential, ...expectations }),
  );
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const passkey = {
    id: createPasskeyId(credentialId),
    name: input.name,
    credentialId,
    publicKey: Buffer.from(publicKey),
    counter,
    createdAt: getNow().toISOString(),
    lastUsedAt: null,
  };
  await getPasskeyCollection(firestore, userId).doc(passkey.id).set(passkey);
  return { passkey: toPasskeySummary(passkey) };
}

export async function deletePasskey({ firestore }, { userId }, { passkeyId }) {
  await getPasskeyCollection(firestore, userId).doc(passkeyId).delete();
}
