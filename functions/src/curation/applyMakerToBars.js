import { stageBarWrite } from '../catalog/barRepository.js';
import { buildBar } from '../catalog/buildBar.js';
import { readMaker } from '../catalog/makerRepository.js';
import { listChanges } from './listChanges.js';
import { toMakerFacts } from './resolveBarChanges.js';

const BARS_PER_TRANSACTION = 100;

function rewriteBars(firestore, makerId, references) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    // Read after the bars are locked, so that an older edit cannot overwrite a newer one.
    const makerFacts = toMakerFacts(await readMaker(firestore, makerId));
    for (const previousBar of snapshots.map((snapshot) => snapshot.data())) {
      if (previousBar?.makerId !== makerId) continue;
      if (listChanges(previousBar, makerFacts).length === 0) continue;
      const bar = buildBar({ ...previousBar, ...makerFacts });
      stageBarWrite(firestore, transaction, { bar, previousBar });
    }
  });
}

/** Copies the maker with `makerId`, or the one that replaced it, to its bars. Repeatable. */
export async function applyMakerToBars({ firestore }, makerId) {
  const { docs } = await firestore
    .collection('bars')
    .where('makerId', '==', makerId)
    .select()
    .get();
  const references = docs.map((document) => document.ref);
  for (let index = 0; index < references.length; index += BARS_PER_TRANSACTION) {
    await rewriteBars(firestore, makerId, references.slice(index, index + BARS_PER_TRANSACTION));
  }
}
