import { parseBarcode } from '../../../functions/shared/barcode.js';
import { BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { measureCoverage } from '../../../scripts/catalog/measureCoverage.js';
import { FEATURED_BARS } from '../featuredBars.js';
import { generateSampleCatalog } from '../generateSampleCatalog.js';

const bars = generateSampleCatalog();
const featuredFacts = Object.values(FEATURED_BARS);

describe('generateSampleCatalog', () => {
  it('has over 3,000 bars of all types, over 450 makers and at least 90 origins by default', () => {
    const { counts } = measureCoverage(bars);

    expect(counts.bars).toBeGreaterThan(3000);
    expect(counts.makers).toBeGreaterThan(450);
    expect(counts.origins).toBeGreaterThanOrEqual(90);
    expect(new Set(bars.map((bar) => bar.type))).toEqual(new Set(BAR_TYPES));
  });

  it.each(['ingredients', 'cocoa %', 'origin', 'score', 'nutrition', 'awards'])(
    'has bars with and without %s',
    (field) => {
      const percent = measureCoverage(bars).percents[field];

      expect(percent).toBeGreaterThan(0);
      expect(percent).toBeLessThan(100);
    },
  );

  it('gives barCount bars that depend only on seed', () => {
    const generateBars = (seed) => generateSampleCatalog({ barCount: 30, seed });

    expect(generateBars(7)).toHaveLength(30);
    expect(generateBars(7)).toEqual(generateBars(7));
    expect(generateBars(7)).not.toEqual(generateBars(8));
  });

  it('has distinct valid barcodes outside the ranges that tests use', () => {
    const gtins = bars.flatMap((bar) => bar.barcodes);
    const isAllowed = (gtin) => /^0952[01]/.test(gtin) && parseBarcode(gtin).status === 'valid';

    expect(new Set(gtins.filter(isAllowed)).size).toBe(gtins.length);
  });

  it('scores only two featured bars above 89', () => {
    const topBars = bars.filter((bar) => bar.score > 89);

    expect(topBars.map((bar) => bar.name)).toEqual(['Sambirano Valley', 'Piura Blanco']);
  });

  it.each(['name', 'makerName'])('repeats no %s of a featured bar', (field) => {
    const featuredValues = featuredFacts.map((facts) => facts[field]);

    expect(bars.filter((bar) => featuredValues.includes(bar[field]))).toHaveLength(
      featuredFacts.length,
    );
  });
});
