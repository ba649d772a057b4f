import { buildBar } from '../../../functions/src/catalog/buildBar.js';
import { createCatalogId } from '../../../functions/src/catalog/catalogIds.js';
import { combineRecords, listBarcodes } from './combineRecords.js';
import { compareRecords } from './compareRecords.js';
import { createInitialGroups, indexBarsByGtin } from './createInitialGroups.js';
import { distinguishNamesakes } from './distinguishNamesakes.js';
import { joinGroups } from './joinGroups.js';
import { resolveMakers } from './resolveMakers.js';

/** Orders stored duplicates so that the survivor is first: the edited one, else the oldest. */
function compareStoredBars(first, second) {
  return (
    second.curatedFields.length - first.curatedFields.length ||
    first.createdAt.localeCompare(second.createdAt) ||
    first.id.localeCompare(second.id)
  );
}

function getCuratedFacts(storedBar, importedFacts) {
  const facts = Object.fromEntries(
    storedBar.curatedFields.map((field) => [field, storedBar[field]]),
  );
  if (!facts.barcodes) return facts;

  // An earlier import's barcode that the bar lacks was removed by a curator; a new one is added.
  const seenBarcodes = [...facts.barcodes, ...listBarcodes(storedBar.importState.records)];
  const newBarcodes = importedFacts.barcodes.filter((gtin) => !seenBarcodes.includes(gtin));
  return { ...facts, barcodes: [...facts.barcodes, ...newBarcodes] };
}

function planGroup({ records, storedBars, facts }, context) {
  const [previousBar = null, ...duplicateBars] = [...storedBars].sort(compareStoredBars);
  const isAvailable = (gtin) => [undefined, ...storedBars].includes(context.barsByGtin.get(gtin));
  const importedMaker = context.getImportedMaker(facts.makerName);
  const maker = context.makerOverrides.get(importedMaker.id) ?? importedMaker;
  const importedFacts = {
    ...facts,
    barcodes: facts.barcodes.filter(isAvailable),
    makerId: maker.id,
    makerName: maker.name,
    makerCountry: maker.country,
  };
  const bar = buildBar({
    id: createCatalogId(`import:${records[0].key}`),
    createdAt: context.now.toISOString(),
    ...previousBar,
    ...importedFacts,
    ...(previousBar && getCuratedFacts(previousBar, importedFacts)),
    importState: { makerName: importedMaker.name, records },
  });
  const redirects = duplicateBars.map((duplicateBar) => ({
    bar: {
      ...duplicateBar,
      mergedIntoBarId: bar.id,
      importState: { ...bar.importState, records: [] },
    },
    previousBar: duplicateBar,
  }));
  return [{ bar, previousBar }, ...redirects];
}

/**
 * Merges the records in `entries` with each other and with `storedBars`. Returns, for each bar of
 * the resulting imported catalog, its writes (`{ bar, previousBar }`): the bar itself, then a
 * redirect for each stored bar that turned out to be its duplicate.
 */
export function planImport(entries, { storedBars, makerOverrides, now, reporter }) {
  const initialGroups = createInitialGroups(entries, storedBars, reporter);
  const records = initialGroups.flatMap((group) => group.records).sort(compareRecords);
  const previousMakerNames = storedBars.flatMap((bar) => bar.importState?.makerName ?? []);
  const getImportedMaker = resolveMakers(records, previousMakerNames);

  const groups = joinGroups(initialGroups, records)
    .map((group) => ({ ...group, records: group.records.sort(compareRecords) }))
    .map((group) => ({ ...group, facts: combineRecords(group.records) }))
    // A link to a bar that a curator merged away forms a group without a bar.
    .filter((group) => group.facts.makerName);
  const context = {
    barsByGtin: indexBarsByGtin(storedBars),
    getImportedMaker,
    makerOverrides,
    now,
  };
  return distinguishNamesakes(groups).map((group) => planGroup(group, context));
}
