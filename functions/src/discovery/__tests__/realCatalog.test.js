import { describeWithRealCatalog } from '../../../../dev/testing/describeWithRealCatalog.js';
import { runRecommendationBenchmark } from '../../../../scripts/benchmarks/recommendationBenchmark.js';
import { parseCatalog } from '../../../../scripts/catalog/parseCatalog.js';
import { findGlossaryEntries } from '../../../shared/ingredients/findGlossaryEntries.js';

function computeShare(items, isCounted) {
  return items.filter(isCounted).length / items.length;
}

describeWithRealCatalog('the real catalog', () => {
  const catalogDirectory = process.env.CATALOG_DIRECTORY;
  let bars;

  beforeAll(async () => {
    bars = await parseCatalog([catalogDirectory]);
  });

  it('has a score on at least 92% of bars', () => {
    expect(computeShare(bars, (bar) => bar.score !== null)).toBeGreaterThanOrEqual(0.92);
  });

  it('has a glossary entry for at least 90% of ingredient occurrences', () => {
    const ingredients = bars.flatMap((bar) => bar.ingredients);
    const isRecognized = (ingredient) => findGlossaryEntries(ingredient).length > 0;

    expect(computeShare(ingredients, isRecognized)).toBeGreaterThanOrEqual(0.9);
  });

  it('gives simulated tasters twice as many liked bars as Top scored', async () => {
    const rows = await runRecommendationBenchmark({ catalogDirectory, tasterCount: 100 });

    expect(rows.find((row) => row.target).value).toBeGreaterThanOrEqual(2);
  });
});
