import { isListedBar } from '../../../functions/src/catalog/barRepository.js';

function findSkipReason(record, { knownKeys, barsByKey, barsByGtin }) {
  const storedBar = barsByKey.get(record.key);
  if (storedBar?.mergedIntoBarId) {
    return `a curator merged its bar into ${storedBar.mergedIntoBarId}`;
  }
  if (record.linkedKey && !knownKeys.has(record.linkedKey)) {
    return 'its Flavors of Cacao row is in neither this import nor an earlier one';
  }
  if (storedBar) return null;

  const owner = record.barcodes?.map((gtin) => barsByGtin.get(gtin)).find(Boolean);
  return owner && !owner.importState
    ? `its barcode belongs to bar ${owner.id}, added in the app`
    : null;
}

/** Returns a Map from GTIN to the listed bar that has it. */
export function indexBarsByGtin(storedBars) {
  return new Map(
    storedBars.filter(isListedBar).flatMap((bar) => bar.barcodes.map((gtin) => [gtin, bar])),
  );
}

/**
 * Returns `{ records, storedBars }` for each listed imported bar, with its records updated from
 * `entries`, and for each record that belongs to no stored bar.
 */
export function createInitialGroups(entries, storedBars, reporter) {
  const importedBars = storedBars.filter((bar) => bar.importState);
  const barsByKey = new Map(
    importedBars.flatMap((bar) => bar.importState.records.map(({ key }) => [key, bar])),
  );
  const barsByGtin = indexBarsByGtin(storedBars);
  const knownKeys = new Set([...entries.map(({ record }) => record.key), ...barsByKey.keys()]);
  const recordMapsByBar = new Map(
    importedBars
      .filter(isListedBar)
      .map((bar) => [bar, new Map(bar.importState.records.map((record) => [record.key, record]))]),
  );

  const newGroups = [];
  for (const { record, location } of entries) {
    const skipReason = findSkipReason(record, { knownKeys, barsByKey, barsByGtin });
    if (skipReason) {
      reporter.reportSkip(location, skipReason);
      continue;
    }
    // A barcode that a curator linked to a bar is in none of that bar's records.
    const owners = (record.barcodes ?? []).map((gtin) => barsByGtin.get(gtin));
    const storedBar = barsByKey.get(record.key) ?? owners.find(Boolean);
    if (storedBar) recordMapsByBar.get(storedBar).set(record.key, record);
    else newGroups.push({ records: [record], storedBars: [] });
  }

  const storedGroups = [...recordMapsByBar].map(([bar, recordsByKey]) => ({
    records: [...recordsByKey.values()],
    storedBars: [bar],
  }));
  return [...storedGroups, ...newGroups];
}
