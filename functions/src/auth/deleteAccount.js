import { unlinkUserPurchases } from '../billing/unlinkUserPurchases.js';
import { deleteUserScans } from '../scans/deleteUserScans.js';
import { deleteUserSubmissions } from '../submissions/deleteUserSubmissions.js';
import { getUserReference } from './userDocuments.js';

export async function deleteUserData(services, userId) {
  await Promise.all([
    deleteUserScans(services, userId),
    deleteUserSubmissions(services, userId),
    unlinkUserPurchases(services, userId),
  ]);
  await services.firestore.recursiveDelete(getUserReference(services.firestore, userId));
}

/**
 * The data goes first: after a failure the user can still authenticate and repeat the call.
 * The second pass removes what another device wrote before its token stopped working. If that
 * pass fails, the marker makes `finishAccountDeletions` repeat it.
 */
export async function deleteAccount(services, { userId }) {
  const markerReference = services.firestore.collection('accountDeletions').doc(userId);

  await deleteUserData(services, userId);
  await markerReference.set({ startedAt: services.getNow() });
  await services.auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await deleteUserData(services, userId);
  await markerReference.delete();
}
