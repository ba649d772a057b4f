import { formatGtin } from '../../shared/barcode.js';
import { findInheritedFacts, MAKER_FIELDS } from '../../shared/curation/findInheritedFacts.js';
import {
  getBarcodeReference,
  getBarReference,
  isListedBar,
  stageBarWrite,
} from '../catalog/barRepository.js';
import { buildBar } from '../catalog/buildBar.js';
import { ApiError } from '../http/ApiError.js';
import { listChanges } from './listChanges.js';

export async function lockBar(firestore, transaction, barId) {
  const bar = (await transaction.get(getBarReference(firestore, barId))).data();
  if (!bar) throw new ApiError('not_found', `No bar has barId ${barId}`);
  return bar;
}

export function assertBarListed(bar) {
  if (isListedBar(bar)) return;
  const state = bar.mergedIntoBarId ? `was merged into ${bar.mergedIntoBarId}` : 'is pending';
  throw new ApiError('conflict', `barId ${bar.id} ${state}`, { reason: 'barUnlisted' });
}

/** Returns the listed bar with `barId`, or the bar that replaced it in a merge. */
export async function lockListedBar(firestore, transaction, barId) {
  const bar = await lockBar(firestore, transaction, barId);
  if (bar.mergedIntoBarId) return lockListedBar(firestore, transaction, bar.mergedIntoBarId);
  assertBarListed(bar);
  return bar;
}

/** Throws a 409 error if one of `gtins` belongs to a bar that is not in `ownerBarIds`. */
export async function lockBarcodes(firestore, transaction, { gtins, ownerBarIds }) {
  if (gtins.length === 0) return;
  const references = gtins.map((gtin) => getBarcodeReference(firestore, gtin));
  const taken = (await transaction.getAll(...references)).find(
    (snapshot) => snapshot.exists && !ownerBarIds.includes(snapshot.get('barId')),
  );
  if (!taken) return;

  const barcode = formatGtin(taken.id);
  const { id, name } = await lockBar(firestore, transaction, taken.get('barId'));
  const details = { reason: 'barcodeTaken', barcode, existingBar: { id, name } };
  throw new ApiError('conflict', `barcode ${barcode} belongs to barId ${id}`, details);
}

/**
 * Returns the revision `{ bar, previousBar, changes }` that applies `facts` to `previousBar`.
 * The changed facts join `curatedFields`, which an import does not overwrite.
 */
export function reviseBar(previousBar, facts) {
  const changes = listChanges(previousBar, facts);
  const changedFields = changes.flatMap(({ field }) =>
    field === 'makerId' ? MAKER_FIELDS : field,
  );
  const curatedFields = [...new Set([...previousBar.curatedFields, ...changedFields])];
  return { bar: buildBar({ ...previousBar, ...facts, curatedFields }), previousBar, changes };
}

/** Adds `gtins` to a listed bar and returns the revision. It must be the last step that reads. */
export async function stageBarcodeLink(firestore, transaction, bar, gtins) {
  await lockBarcodes(firestore, transaction, { gtins, ownerBarIds: [bar.id] });
  const revision = reviseBar(bar, { barcodes: [...new Set([...bar.barcodes, ...gtins])] });
  stageBarWrite(firestore, transaction, revision);
  return revision;
}

/**
 * Redirects `duplicate` to `survivor`, which inherits its barcodes and the facts that it lacks.
 * Returns the survivor's revision. It must be the last step that reads.
 */
export async function stageBarMerge(firestore, transaction, { duplicate, survivor }) {
  const ownerBarIds = [duplicate.id, survivor.id];
  await lockBarcodes(firestore, transaction, { gtins: duplicate.barcodes, ownerBarIds });

  const revision = reviseBar(survivor, findInheritedFacts(duplicate, survivor));
  const mergedBar = buildBar({ ...duplicate, barcodes: [], mergedIntoBarId: survivor.id });
  stageBarWrite(firestore, transaction, { bar: mergedBar });
  stageBarWrite(firestore, transaction, revision);
  return revision;
}
