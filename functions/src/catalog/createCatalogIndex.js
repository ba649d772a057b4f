import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '../../shared/durations.js';
import { createBarSearch } from '../../shared/search/createBarSearch.js';
import {
  applyBarChanges,
  getSettledTime,
  queryBarsChangedAfter,
  toBarChanges,
} from './catalogChanges.js';
import { patchCatalogSnapshot, readCatalogSnapshot } from './catalogSnapshot.js';

/** A request that finds the catalog this old starts a refresh, without waiting for it. */
const REFRESH_AGE_MS = 2 * SECOND_MS;
/** A request never receives an older catalog; it waits for a refresh instead. */
const MAX_AGE_MS = 4 * SECOND_MS;
/** This many changes indicate an import, whose snapshot is cheaper to read than its bars. */
const RELOAD_CHANGE_COUNT = 500;
/** A cold instance pays one read per change that the snapshot lacks, so it may lack only a few. */
const PATCH_CHANGE_COUNT = 5;

function advanceState({ catalog, cursor }, changes) {
  const settledTime = getSettledTime(changes.readTime);
  return {
    catalog: applyBarChanges(catalog, toBarChanges(changes.docs)),
    changedBarIds: changes.docs.map((document) => document.id),
    cursor: settledTime > cursor ? settledTime : cursor,
  };
}

async function loadState(firestore) {
  const { catalog, readTime } = await readCatalogSnapshot(firestore);
  const changes = await queryBarsChangedAfter(firestore, readTime).get();
  return advanceState({ catalog, cursor: readTime }, changes);
}

async function updateState(firestore, state) {
  const query = queryBarsChangedAfter(firestore, state.cursor);
  const changes = await query.limit(RELOAD_CHANGE_COUNT).get();
  return changes.size < RELOAD_CHANGE_COUNT ? advanceState(state, changes) : loadState(firestore);
}

/**
 * Returns the in-memory catalog of one instance. Requests drive its refreshes, because Cloud
 * Functions throttles the CPU between requests and a timer or listener would stall.
 */
export function createCatalogIndex(firestore, getTimeMs = Date.now) {
  const searchBars = createBarSearch();
  let state = null;
  let refreshedAtMs = -Infinity;
  let pendingRefresh = null;
  const unpatchedBarIds = new Set();

  /** Waits for a refresh without changes: only then has each earlier change settled. */
  function patchSnapshotAfterBurst(changedBarIds) {
    changedBarIds.forEach((id) => unpatchedBarIds.add(id));
    if (changedBarIds.length > 0 || unpatchedBarIds.size < PATCH_CHANGE_COUNT) return;
    unpatchedBarIds.clear();
    patchCatalogSnapshot(firestore).catch((error) =>
      logger.warn('The snapshot patch failed', error),
    );
  }

  async function refreshState() {
    const startedAtMs = getTimeMs();
    state = await (state ? updateState(firestore, state) : loadState(firestore));
    refreshedAtMs = startedAtMs;
    patchSnapshotAfterBurst(state.changedBarIds);
  }

  function startRefresh() {
    pendingRefresh ??= refreshState().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Resolves to the read-only `{ bars, barsById }`; both are new objects after any change. */
  async function getCatalog() {
    const requestedAtMs = getTimeMs();
    // A pending refresh may have started before an idle period, so one wait is not always enough.
    while (requestedAtMs - refreshedAtMs > MAX_AGE_MS) await startRefresh();

    if (requestedAtMs - refreshedAtMs > REFRESH_AGE_MS && !pendingRefresh) {
      startRefresh().catch((error) => logger.warn('The catalog refresh failed', error));
    }
    return state.catalog;
  }

  /** Resolves to `{ bars, totalCount }` for the input of the `searchBars` call. */
  async function search(input) {
    return searchBars((await getCatalog()).bars, input);
  }

  return { getCatalog, search };
}
