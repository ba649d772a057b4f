/**
 * Returns a predicate for the filters of a search. A bar needs one of `makerIds`, one of
 * `originIds` (a country includes its regions) and all of `flavorTags`.
 */
export function createBarFilter(filters) {
  const { type, makerIds, originIds, flavorTags } = filters;
  const minCocoaPercent = filters.minCocoaPercent ?? 0;
  const maxCocoaPercent = filters.maxCocoaPercent ?? 100;
  // The full range is no filter, so it keeps bars without a percentage.
  const hasCocoaRange = minCocoaPercent > 0 || maxCocoaPercent < 100;

  function isInCocoaRange({ cocoaPercent }) {
    if (cocoaPercent === null) return false;
    const wholePercent = Math.floor(cocoaPercent);
    return wholePercent >= minCocoaPercent && wholePercent <= maxCocoaPercent;
  }

  function hasOrigin(bar) {
    return originIds.some((id) => bar.originIds.includes(id) || bar.countryIds.includes(id));
  }

  return (bar) =>
    (!type || bar.type === type) &&
    (!hasCocoaRange || isInCocoaRange(bar)) &&
    (!makerIds?.length || makerIds.includes(bar.makerId)) &&
    (!originIds?.length || hasOrigin(bar)) &&
    (!flavorTags?.length || flavorTags.every((tag) => bar.flavorTags.includes(tag)));
}
