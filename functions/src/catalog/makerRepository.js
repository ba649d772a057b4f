import { createMakerId } from './catalogIds.js';

/** A `makers` document exists only for a maker that a curator edited or merged. */
export function getMakerReference(firestore, makerId) {
  return firestore.collection('makers').doc(makerId);
}

function toMaker({ id, name, country }) {
  return { id, name, country };
}

async function readMakerFromBars(firestore, makerId) {
  const { docs } = await firestore
    .collection('bars')
    .where('makerId', '==', makerId)
    .where('status', '==', 'published')
    .where('mergedIntoBarId', '==', null)
    .select('makerName', 'makerCountry')
    .limit(1)
    .get();
  if (docs.length === 0) return null;
  return { id: makerId, name: docs[0].get('makerName'), country: docs[0].get('makerCountry') };
}

/** Returns the maker with `makerId` or the maker that replaced it; null if there is none. */
export async function readMaker(firestore, makerId) {
  const override = (await getMakerReference(firestore, makerId).get()).data();
  if (!override) return readMakerFromBars(firestore, makerId);
  return override.mergedIntoMakerId
    ? readMaker(firestore, override.mergedIntoMakerId)
    : toMaker(override);
}

/**
 * Returns `{ id, name, country }` of the catalog's maker with `makerId`, else of the one spelled
 * like `makerName`, else of a new maker called `makerName`. Returns null if `makerId` is unknown
 * and `makerName` is absent.
 */
export async function resolveMaker(firestore, { makerId, makerName }) {
  const selectedMaker = makerId ? await readMaker(firestore, makerId) : null;
  if (selectedMaker || !makerName) return selectedMaker;

  const id = createMakerId(makerName);
  return (await readMaker(firestore, id)) ?? { id, name: makerName, country: null };
}

/** Returns a Map from the id of each edited or merged maker to `{ id, name, country }`. */
export async function readMakerOverrides(firestore) {
  const { docs } = await firestore.collection('makers').get();
  const overridesById = new Map(docs.map((document) => [document.id, document.data()]));

  // A merge also writes the surviving maker's document, so every chain ends in this collection.
  function followMerges(override) {
    return override.mergedIntoMakerId
      ? followMerges(overridesById.get(override.mergedIntoMakerId))
      : toMaker(override);
  }
  return new Map([...overridesById].map(([id, override]) => [id, followMerges(override)]));
}
