export const COCOA_RANGES = [
  { minCocoaPercent: 0, maxCocoaPercent: 49 },
  { minCocoaPercent: 50, maxCocoaPercent: 69 },
  { minCocoaPercent: 70, maxCocoaPercent: 79 },
  { minCocoaPercent: 80, maxCocoaPercent: 89 },
  { minCocoaPercent: 90, maxCocoaPercent: 100 },
];

/** Returns null for the full range, which filters nothing. */
export function formatCocoaRange({ minCocoaPercent: min = 0, maxCocoaPercent: max = 100 }) {
  if (min === 0 && max === 100) return null;
  if (min === max) return `${min}%`;
  if (min === 0) return `Under ${max + 1}%`;
  return `${min}–${max}%`;
}
