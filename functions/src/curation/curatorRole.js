import { ApiError } from '../http/ApiError.js';
import { stageAuditEntry } from './auditLog.js';

/** An ID token keeps its claims for an hour, so the account decides whether the role remains. */
export async function assertCuratorRole({ auth }, { userId }) {
  const { customClaims } = await auth.getUser(userId);
  if (customClaims?.curator !== true) {
    throw new ApiError('permission_denied', 'The curator role of this account was revoked');
  }
}

async function readUser(auth, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (!['auth/user-not-found', 'auth/invalid-email'].includes(error.code)) throw error;
    throw new Error(`No account has the email ${email}`, { cause: error });
  }
}

async function writeCuratorClaim(services, user, isCurator) {
  const { curator, ...otherClaims } = user.customClaims ?? {};
  const claims = isCurator ? { ...otherClaims, curator: true } : otherClaims;
  await services.auth.setCustomUserClaims(user.uid, claims);

  const batch = services.firestore.batch();
  stageAuditEntry(services, null, batch, {
    action: isCurator ? 'grantCuratorRole' : 'revokeCuratorRole',
    subject: { id: null, name: user.email },
  });
  await batch.commit();
}

export async function grantCuratorRole(services, email) {
  const user = await readUser(services.auth, email);
  // Anyone can register a password for an address that they do not own.
  if (!user.emailVerified) {
    throw new Error(`${email} is not verified; sign in to the app once with an e-mailed code`);
  }
  await writeCuratorClaim(services, user, true);
}

/** Also ends the account's sessions, whose ID tokens still carry the claim. */
export async function revokeCuratorRole(services, email) {
  const user = await readUser(services.auth, email);
  if (user.customClaims?.curator !== true) throw new Error(`${email} is not a curator`);
  await services.auth.revokeRefreshTokens(user.uid);
  await writeCuratorClaim(services, user, false);
}
