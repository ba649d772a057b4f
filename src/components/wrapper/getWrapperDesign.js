import { createTint, WRAPPER_PALETTES } from '../../colors.js';
import { WRAPPER_PATTERNS } from './wrapperPatterns.js';

const TILE_TINT_RATIO = 0.11;

/** The leading digits of a UUID are evenly distributed, so they serve as a hash. */
function pickByUuid(items, uuid) {
  return items[parseInt(uuid.slice(0, 8), 16) % items.length];
}

/** A maker's bars share a pattern, and each bar has its own palette. */
export function getWrapperDesign(bar) {
  return {
    pattern: pickByUuid(WRAPPER_PATTERNS, bar.makerId ?? bar.id),
    palette: pickByUuid(WRAPPER_PALETTES, bar.id),
  };
}

/** Returns the color behind a bar's wrapper. */
export function getTileColor(bar, backgroundColor) {
  return createTint(getWrapperDesign(bar).palette.base, backgroundColor, TILE_TINT_RATIO);
}
