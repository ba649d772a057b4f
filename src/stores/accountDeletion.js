import { z } from 'zod';

/** The function's own timeout: a large journal takes longer to delete than other calls take. */
const DELETION_TIMEOUT_MS = 60_000;
const MARKER_NAME = 'isDeletionRequested';
/** After these failures the server may have deleted the account all the same. */
const UNCERTAIN_ERROR_CODES = ['timeout', 'unreachable', 'bad_response', 'internal'];

async function deleteServerAccount(api, storage, userId) {
  // The marker only covers a lost response, so full storage must not prevent the deletion.
  await storage.write({ [MARKER_NAME]: true }).catch(console.warn);
  try {
    await api.call('deleteAccount', {}, { userId, timeoutMs: DELETION_TIMEOUT_MS });
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (error.details.reason === 'auth/user-not-found') return;
    if (!UNCERTAIN_ERROR_CODES.includes(error.code)) await storage.remove([MARKER_NAME]);
    throw error;
  }
}

/** Deletes the signed-in account on the server, then on the device. It can be repeated. */
export async function deleteAccount({ api, stores, getAccountStorage }) {
  const { user, signOut } = stores.session.getState();
  const storage = getAccountStorage(user.id);
  await deleteServerAccount(api, storage, user.id);
  await signOut();
  await storage.clear();
}

/** Clears the `storage` of a user whose session ended after a deletion that went unconfirmed. */
export async function finishUnconfirmedDeletion(storage) {
  if (await storage.read(MARKER_NAME, z.boolean())) await storage.clear();
}
