const PRESENCE_TESTS = {
  maker: (bar) => bar.makerName,
  'maker country': (bar) => bar.makerCountry,
  ingredients: (bar) => bar.ingredients.length > 0,
  'cocoa %': (bar) => bar.cocoaPercent !== null,
  origin: (bar) => bar.origins.length > 0,
  barcode: (bar) => bar.barcodes.length > 0,
  'flavor notes': (bar) => bar.flavorNotes.length > 0,
  'flavor tags': (bar) => bar.flavorTags.length > 0,
  score: (bar) => bar.score !== null,
  nutrition: (bar) => bar.nutrition,
  awards: (bar) => bar.awards.length > 0,
  image: (bar) => bar.imageUrl,
};

/** Returns the catalog's `counts`, and by field the `percents` of `bars` that have it. */
export function measureCoverage(bars) {
  const countDistinct = (getValues) => new Set(bars.flatMap(getValues)).size;
  const percents = Object.entries(PRESENCE_TESTS).map(([field, isPresent]) => [
    field,
    (100 * bars.filter(isPresent).length) / Math.max(bars.length, 1),
  ]);
  return {
    counts: {
      bars: bars.length,
      makers: countDistinct((bar) => bar.makerId),
      origins: countDistinct((bar) => bar.originIds),
      barcodes: countDistinct((bar) => bar.barcodes),
    },
    percents: Object.fromEntries(percents),
  };
}

export function formatCoverage({ counts, percents }) {
  return [
    Object.entries(counts)
      .map(([name, count]) => `${count} ${name}`)
      .join(', '),
    ...Object.entries(percents).map(
      ([field, percent]) => `  ${field.padEnd(14)}${percent.toFixed(1).padStart(5)}%`,
    ),
  ].join('\n');
}
