import { isDeepStrictEqual } from 'node:util';

import { readMakerOverrides } from '../../functions/src/catalog/makerRepository.js';
import { retryOnConflict } from '../../functions/src/firestore/retryOnConflict.js';
import { moveJournalEntries } from '../../functions/src/journal/moveJournalEntries.js';
import { createReporter } from './createReporter.js';
import { planImport } from './merge/planImport.js';
import { readCatalogRecords } from './readCatalogRecords.js';
import { writeBars } from './writeBars.js';

async function readStoredBars(firestore) {
  const storedBars = [];
  const updateTimesById = new Map();
  for await (const document of firestore.collection('bars').stream()) {
    const { changedAt, ...bar } = document.data();
    storedBars.push(bar);
    updateTimesById.set(bar.id, document.updateTime);
  }
  return { storedBars, updateTimesById };
}

/** Compares plain data: a Firestore read and a built bar may differ in prototypes. */
function isChanged({ bar, previousBar }) {
  return !isDeepStrictEqual(structuredClone(bar), structuredClone(previousBar));
}

/** An import moves a duplicate's records to the survivor; a curator's merge leaves them. */
function isImportRedirect(bar) {
  return bar.importState?.records.length === 0;
}

async function applyRecords(services, entries, reporter) {
  const { firestore } = services;
  const [{ storedBars, updateTimesById }, makerOverrides] = await Promise.all([
    readStoredBars(firestore),
    readMakerOverrides(firestore),
  ]);
  const plans = planImport(entries, {
    storedBars,
    makerOverrides,
    now: services.getNow(),
    reporter,
  });
  const changedPlans = plans.filter((writes) => writes.some(isChanged));
  if (changedPlans.length > 0) {
    await writeBars(firestore, changedPlans, { updateTimesById, reporter });
  }

  // Earlier redirects are included, because an interrupted import may not have moved their entries.
  const redirects = changedPlans.flatMap((writes) => writes.slice(1)).map(({ bar }) => bar);
  for (const bar of [...storedBars.filter(isImportRedirect), ...redirects]) {
    await moveJournalEntries(services, { fromBarId: bar.id, toBarId: bar.mergedIntoBarId });
  }
  const createdCount = changedPlans.filter(([{ previousBar }]) => !previousBar).length;
  return {
    bars: plans.map(([{ bar }]) => bar),
    createdCount,
    updatedCount: changedPlans.length - createdCount,
    mergedCount: redirects.length,
  };
}

/**
 * Imports `paths` into the database of `services`. Returns `bars`, every imported bar including
 * those of earlier imports, with `createdCount`, `updatedCount` and `mergedCount`.
 */
export async function importCatalogFiles(
  services,
  paths,
  { keepsImageUrls = false, reporter = createReporter() } = {},
) {
  const entries = await readCatalogRecords(paths, { keepsImageUrls, reporter });
  // A curator's edit during the import fails the write of that bar, and the plan is made again.
  return retryOnConflict(() => applyRecords(services, entries, reporter));
}
