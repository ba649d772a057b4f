import seedrandom from 'seedrandom';

/** Returns random functions whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const drawFraction = seedrandom(String(seed));
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  const drawItem = (items) => items[drawInteger(0, items.length - 1)];

  return {
    drawInteger,
    drawItem,
    drawBoolean: (probability) => drawFraction() < probability,
    /** Returns from 1 to `maxCount` distinct items. */
    drawItems: (items, maxCount) => [
      ...new Set(Array.from({ length: maxCount }, () => drawItem(items))),
    ],
  };
}
