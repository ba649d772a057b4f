import { randomUUID } from 'node:crypto';

import { deleteQueryResults } from '../firestore/deleteQueryResults.js';
import { findOrCreateUser } from './authUsers.js';
import { consumeOneTimeCode } from './oneTimeCodes.js';
import { getPasskeyCollection } from './passkeyRepository.js';
import { sendOneTimeCode } from './sendOneTimeCode.js';

/**
 * Anybody can register a password for an address that is not theirs. Now that the owner of the
 * address has appeared, every credential and session from before is removed.
 */
async function claimUnverifiedAccount({ auth, firestore }, { uid, providerData }) {
  const providersToUnlink = providerData
    .map(({ providerId }) => providerId)
    .filter((providerId) => providerId !== 'password');

  await deleteQueryResults(getPasskeyCollection(firestore, uid));
  await auth.updateUser(uid, { password: randomUUID(), providersToUnlink });
  await auth.revokeRefreshTokens(uid);
  // Last, so that the next sign-in repeats the steps above if one of them failed.
  await auth.updateUser(uid, { emailVerified: true });
}

export function requestSignInCode(services, caller, recipient) {
  return sendOneTimeCode(services, caller, 'signIn', recipient);
}

export async function verifySignInCode(services, caller, attempt) {
  await consumeOneTimeCode(services, 'signIn', attempt);

  const user = await findOrCreateUser(services.auth, attempt);
  const isUnverified = Boolean(attempt.email) && !user.emailVerified;
  if (isUnverified) await claimUnverifiedAccount(services, user);
  return {
    customToken: await services.auth.createCustomToken(user.uid),
    wasPasswordRemoved: isUnverified,
  };
}
