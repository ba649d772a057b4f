import { readPasskeys, toPasskeySummary } from './passkeyRepository.js';
import { storeUserDocument } from './userDocuments.js';

/**
 * Password and Google sign-ins bypass the functions, so the user document is created here; the
 * app makes this call after every sign-in.
 */
export async function getAccount({ auth, firestore }, { userId }) {
  const [userFields, passkeys] = await Promise.all([
    auth.getUser(userId).then((user) => storeUserDocument(firestore, user)),
    readPasskeys(firestore, userId),
  ]);
  return { account: { ...userFields, passkeys: passkeys.map(toPasskeySummary) } };
}
