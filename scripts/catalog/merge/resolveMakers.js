import { createMakerId } from '../../../functions/src/catalog/catalogIds.js';
import { createMakerKey, findKnownMaker } from '../fields/makerNames.js';
import { groupBy } from './groupBy.js';

function findMostFrequent(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? null;
}

function selectName(records) {
  const names = records.map((record) => record.makerName);
  const mixedCaseNames = names.filter((name) => /\p{Lu}/u.test(name) && /\p{Ll}/u.test(name));
  return findMostFrequent(mixedCaseNames) ?? findMostFrequent(names);
}

/**
 * Returns a function from a maker's spelling to `{ id, name, country }`. A maker keeps the name it
 * has in `previousNames`, because its id derives from the name.
 */
export function resolveMakers(records, previousNames) {
  const previousNamesByKey = new Map(previousNames.map((name) => [createMakerKey(name), name]));
  const namedRecords = records.filter((record) => record.makerName);
  const makersByKey = new Map();
  for (const [key, makerRecords] of groupBy(namedRecords, (record) =>
    createMakerKey(record.makerName),
  )) {
    const name = previousNamesByKey.get(key) ?? selectName(makerRecords);
    const countries = makerRecords.map((record) => record.makerCountry).filter(Boolean);
    const country = findKnownMaker(name)?.country ?? findMostFrequent(countries);
    makersByKey.set(key, { id: createMakerId(name), name, country });
  }
  return (makerName) => makersByKey.get(createMakerKey(makerName));
}
