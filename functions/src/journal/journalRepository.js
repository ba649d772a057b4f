import { getUserReference } from '../auth/userDocuments.js';
import { getRecordId } from '../../shared/journalRecords.js';
import { retryOnConflict, stageConditionalWrite } from '../firestore/retryOnConflict.js';

export function getRecordCollection(firestore, userId, kind) {
  return getUserReference(firestore, userId).collection(kind);
}

/** The head document holds the `changedAtMs` of the user's latest journal change. */
export function getHeadReference(firestore, userId) {
  return getUserReference(firestore, userId).collection('journal').doc('head');
}

/** Returns the API form of a stored record, or null if the document does not exist. */
export function toRecord(snapshot) {
  if (!snapshot.exists) return null;
  const { changedAtMs, ...record } = snapshot.data();
  return record;
}

async function commitChanges({ firestore, getNow }, userId, headSnapshot, changes) {
  const batch = firestore.batch();
  let changedAtMs = Math.max(getNow().getTime(), headSnapshot.get('changedAtMs') ?? 0);
  for (const { kind, record } of changes) {
    changedAtMs += 1;
    const reference = getRecordCollection(firestore, userId, kind).doc(getRecordId(kind, record));
    batch.set(reference, { ...record, changedAtMs });
  }
  stageConditionalWrite(batch, headSnapshot, { changedAtMs });
  await batch.commit();
}

/**
 * The only way to write journal records. `planChanges()` reads what it needs and resolves to
 * `{ changes: [{ kind, record }], result }`; it runs again if the journal changed meanwhile.
 *
 * Every commit is conditional on the head document, so one user's commits are serialized and
 * `changedAtMs` is unique and increasing even when server clocks differ. A cursor relies on that.
 */
export function updateJournal(services, userId, planChanges) {
  return retryOnConflict(async () => {
    const headSnapshot = await getHeadReference(services.firestore, userId).get();
    const { changes, result } = await planChanges();
    if (changes.length > 0) await commitChanges(services, userId, headSnapshot, changes);
    return result;
  });
}
