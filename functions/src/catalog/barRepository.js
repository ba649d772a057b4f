import { FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '../http/ApiError.js';

export function getBarReference(firestore, barId) {
  return firestore.collection('bars').doc(barId);
}

export function getBarcodeReference(firestore, gtin) {
  return firestore.collection('barcodes').doc(gtin);
}

export function isListedBar(bar) {
  return bar.status === 'published' && !bar.mergedIntoBarId;
}

/** Returns the bar with `barId` or the bar that replaced it in a merge; null if there is none. */
export async function readBar(firestore, barId) {
  const bar = (await getBarReference(firestore, barId).get()).data() ?? null;
  return bar?.mergedIntoBarId ? readBar(firestore, bar.mergedIntoBarId) : bar;
}

/** A pending bar is visible only to its author and to curators. */
function isBarVisible(bar, caller) {
  if (bar.status === 'published') return true;
  return (
    caller.userId !== null && (bar.authorId === caller.userId || caller.token.curator === true)
  );
}

/** Like `readBar`, but throws not_found if the bar is missing or hidden from `caller`. */
export async function readVisibleBar(firestore, barId, caller) {
  const bar = await readBar(firestore, barId);
  if (!bar || !isBarVisible(bar, caller)) {
    throw new ApiError('not_found', `No bar has barId ${barId}`);
  }
  return bar;
}

/**
 * Adds the writes of `bar` (from `buildBar`) and its barcodes to `writer`: a batch, transaction
 * or bulk writer. The caller ensures that no other bar keeps one of the barcodes.
 */
export function stageBarWrite(firestore, writer, { bar, previousBar = null }) {
  // The catalog index polls `changedAt` to apply changes made after its snapshot.
  const changedAt = FieldValue.serverTimestamp();
  writer.set(getBarReference(firestore, bar.id), { ...bar, changedAt });

  const gtins = isListedBar(bar) ? bar.barcodes : [];
  const previousGtins = previousBar && isListedBar(previousBar) ? previousBar.barcodes : [];
  for (const gtin of gtins) {
    writer.set(getBarcodeReference(firestore, gtin), { barId: bar.id });
  }
  // After a merge the barcodes belong to the surviving bar, whose write repoints them.
  if (bar.mergedIntoBarId) return;
  for (const gtin of previousGtins.filter((previousGtin) => !gtins.includes(previousGtin))) {
    writer.delete(getBarcodeReference(firestore, gtin));
  }
}
