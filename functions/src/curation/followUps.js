import { readBar } from '../catalog/barRepository.js';
import { moveJournalEntries } from '../journal/moveJournalEntries.js';
import { applyMakerToBars } from './applyMakerToBars.js';

async function moveMergedBarEntries(services, barId) {
  // The survivor may itself have been merged since. A pending bar is deleted with its author.
  const survivor = await readBar(services.firestore, barId);
  if (survivor) await moveJournalEntries(services, { fromBarId: barId, toBarId: survivor.id });
}

const HANDLERS_BY_KIND = { barMerge: moveMergedBarEntries, makerChange: applyMakerToBars };

function getFollowUpCollection(firestore) {
  return firestore.collection('curationFollowUps');
}

/**
 * Records, in the transaction of a decision, the repeatable work that is too large for it.
 * `kind` is `barMerge` or `makerChange`; `subjectId` is the id of the bar or maker.
 */
export function stageFollowUp(firestore, transaction, { kind, subjectId }) {
  transaction.set(getFollowUpCollection(firestore).doc(subjectId), { kind });
}

/** Does the work that is recorded for `subjectId`, if any. The record survives a failure. */
export async function runFollowUp(services, subjectId) {
  const snapshot = await getFollowUpCollection(services.firestore).doc(subjectId).get();
  if (!snapshot.exists) return;
  await HANDLERS_BY_KIND[snapshot.get('kind')](services, subjectId);

  await services.firestore.runTransaction(async (transaction) => {
    // A record that was rewritten meanwhile belongs to a later decision.
    const { updateTime } = await transaction.get(snapshot.ref);
    if (updateTime?.isEqual(snapshot.updateTime)) transaction.delete(snapshot.ref);
  });
}

/** Finishes the merges and maker edits whose request failed after its decision was committed. */
export async function resumeFollowUps(services) {
  const { docs } = await getFollowUpCollection(services.firestore).select().get();
  for (const { id } of docs) await runFollowUp(services, id);
}
