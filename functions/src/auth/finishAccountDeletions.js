import { MINUTE_MS } from '../../shared/durations.js';
import { findUserById } from './authUsers.js';
import { deleteUserData } from './deleteAccount.js';

/** Longer than the function's timeout, so an older marker belongs to no running request. */
const MIN_MARKER_AGE_MS = 5 * MINUTE_MS;

/** Completes the deletions that were interrupted after the Auth user was removed. */
export async function finishAccountDeletions(services) {
  const markers = await services.firestore
    .collection('accountDeletions')
    .where('startedAt', '<', new Date(services.getNow().getTime() - MIN_MARKER_AGE_MS))
    .get();

  for (const { id: userId, ref } of markers.docs) {
    if (!(await findUserById(services.auth, userId))) await deleteUserData(services, userId);
    await ref.delete();
  }
}
