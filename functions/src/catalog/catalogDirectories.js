import { memoizeByReference } from '../../shared/memoizeByReference.js';
import { createOrigin } from './catalogIds.js';

const { compare: compareNames } = new Intl.Collator('en');

/** Returns the makers of `bars`, sorted by name. */
export const collectMakers = memoizeByReference((bars) => {
  const makersById = new Map();
  for (const { makerId: id, makerName: name, makerCountry } of bars) {
    if (id === null) continue;
    const maker = makersById.get(id) ?? { id, name, country: null, barCount: 0 };
    maker.country ??= makerCountry;
    maker.barCount += 1;
    makersById.set(id, maker);
  }
  return [...makersById.values()].sort((first, second) => compareNames(first.name, second.name));
});

/** Returns the origins of `bars` by name. Each country precedes its regions and counts their bars. */
export const collectOrigins = memoizeByReference((bars) => {
  const countsById = new Map();
  const originsById = new Map();
  for (const bar of bars) {
    for (const id of new Set([...bar.originIds, ...bar.countryIds])) {
      countsById.set(id, (countsById.get(id) ?? 0) + 1);
    }
    for (const origin of bar.origins) originsById.set(origin.id, origin);
  }
  for (const country of new Set([...originsById.values()].map((origin) => origin.country))) {
    const origin = createOrigin(country);
    originsById.set(origin.id, origin);
  }
  return [...originsById.values()]
    .map(({ id, country, region }) => ({ id, country, region, barCount: countsById.get(id) }))
    .sort(
      (first, second) =>
        compareNames(first.country, second.country) ||
        compareNames(first.region ?? '', second.region ?? ''),
    );
});
