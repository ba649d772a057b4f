import { Timestamp } from 'firebase-admin/firestore';

import { SECOND_MS } from '../../shared/durations.js';
import { toSearchableBar } from '../../shared/search/toSearchableBar.js';
import { isListedBar } from './barRepository.js';
import { createOrigin } from './catalogIds.js';

/** A server timestamp is assigned before its commit, so a write can appear this much later. */
const MAX_COMMIT_DELAY_MS = 5 * SECOND_MS;

const countryIds = new Map();

function getCountryId(country) {
  if (!countryIds.has(country)) countryIds.set(country, createOrigin(country).id);
  return countryIds.get(country);
}

/** Returns the in-memory form of a stored bar. Changing it requires a new `SNAPSHOT_FORMAT`. */
export function toIndexedBar(bar) {
  return {
    ...toSearchableBar(bar, getCountryId),
    makerCountry: bar.makerCountry,
    hasBarcode: bar.barcodes.length > 0,
  };
}

/** Returns the latest time up to which a read at `readTime` is certain to see every write. */
export function getSettledTime(readTime) {
  return Timestamp.fromMillis(readTime.toMillis() - MAX_COMMIT_DELAY_MS);
}

export function queryBarsChangedAfter(firestore, time) {
  return firestore.collection('bars').where('changedAt', '>', time);
}

/** Returns `[id, indexed bar]` for each of the bar `documents`, with null for an unlisted bar. */
export function toBarChanges(documents) {
  return documents
    .map((document) => document.data())
    .map((bar) => [bar.id, isListedBar(bar) ? toIndexedBar(bar) : null]);
}

/** Returns `catalog` with `barChanges` applied; the same object if they change nothing. */
export function applyBarChanges(catalog, barChanges) {
  const changes = barChanges.filter(
    ([id, bar]) => JSON.stringify(bar) !== JSON.stringify(catalog.barsById.get(id) ?? null),
  );
  if (changes.length === 0) return catalog;

  const barsById = new Map(catalog.barsById);
  for (const [id, bar] of changes) {
    if (bar) barsById.set(id, bar);
    else barsById.delete(id);
  }
  return { bars: [...barsById.values()], barsById };
}
