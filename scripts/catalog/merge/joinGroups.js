import { splitWords } from '../../../functions/shared/normalizeText.js';
import { createMakerKey } from '../fields/makerNames.js';
import { areRecordsCompatible } from './areRecordsCompatible.js';
import { groupBy } from './groupBy.js';

/**
 * Without a percentage or ingredients, a name such as "Milk Chocolate" is too little to take over
 * another record's allergens, so such a record matches only records that are equally bare.
 */
function createIdentity({ makerName, name, cocoaPercent, ingredients }) {
  const isBare = cocoaPercent === null && ingredients.length === 0;
  return [createMakerKey(makerName), splitWords(name).join(''), cocoaPercent, isBare].join('/');
}

function isRemovedByCurator(gtin, group) {
  return group.storedBars.some(
    (bar) => bar.curatedFields.includes('barcodes') && !bar.barcodes.includes(gtin),
  );
}

function isCurated(group) {
  return group.storedBars.some((bar) => bar.curatedFields.length > 0);
}

function areGroupsCompatible(first, second) {
  return first.records.every((record) =>
    second.records.every((otherRecord) => areRecordsCompatible(record, otherRecord)),
  );
}

/**
 * Joins the `initialGroups` (`{ records, storedBars }`) that describe one bar, and returns the
 * resulting groups. `records` are all their records, most trusted first.
 */
export function joinGroups(initialGroups, records) {
  const groupsByKey = new Map(
    initialGroups.flatMap((group) => group.records.map((record) => [record.key, group])),
  );

  function joinRecords(firstKey, secondKey, canJoin = () => true) {
    const [first, second] = [groupsByKey.get(firstKey), groupsByKey.get(secondKey)];
    if (!first || !second || first === second) return;
    // Joining two edited bars would discard the edits of one.
    if ((isCurated(first) && isCurated(second)) || !canJoin(first, second)) return;
    first.records.push(...second.records);
    first.storedBars.push(...second.storedBars);
    for (const record of second.records) groupsByKey.set(record.key, first);
  }

  function joinPairs(keys, canJoin) {
    keys.forEach((key, index) => {
      for (const earlierKey of keys.slice(0, index)) joinRecords(earlierKey, key, canJoin);
    });
  }

  const barcodeUses = records
    .flatMap(({ key, barcodes = [] }) => barcodes.map((gtin) => ({ key, gtin })))
    .filter(({ key, gtin }) => !isRemovedByCurator(gtin, groupsByKey.get(key)));
  for (const uses of groupBy(barcodeUses, (use) => use.gtin).values()) {
    joinPairs(uses.map((use) => use.key));
  }
  for (const record of records) joinRecords(record.linkedKey, record.key);

  const namedRecords = records.filter((record) => record.makerName);
  for (const namesakes of groupBy(namedRecords, createIdentity).values()) {
    joinPairs(
      namesakes.map((record) => record.key),
      areGroupsCompatible,
    );
  }
  return [...new Set(groupsByKey.values())];
}
