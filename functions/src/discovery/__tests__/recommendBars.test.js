import { generateSampleCatalog } from '../../../../dev/sampleCatalog/generateSampleCatalog.js';
import { toIndexedBar } from '../../catalog/catalogChanges.js';
import { buildTasteModel } from '../buildTasteModel.js';
import { explainRecommendations, rankBars, selectRecommendedBars } from '../recommendBars.js';

const isFromPeru = (bar) => bar.origins[0]?.country === 'Peru';

describe('the recommendations of a user who loves one origin', () => {
  const bars = generateSampleCatalog({ barCount: 600, seed: 1 }).map(toIndexedBar);
  const tastings = bars
    .filter(isFromPeru)
    .slice(0, 5)
    .map((bar) => ({ barId: bar.id, rating: 5, flavorTags: [] }));
  const tasteModel = buildTasteModel(tastings, new Map(bars.map((bar) => [bar.id, bar])));
  const recommendedBars = selectRecommendedBars(rankBars(bars, tasteModel), tasteModel);

  it('hold four bars of that origin', () => {
    expect(recommendedBars.filter(isFromPeru)).toHaveLength(4);
  });

  it('give different reasons for bars of that origin', () => {
    const reasons = explainRecommendations(recommendedBars.filter(isFromPeru), tasteModel);

    expect(new Set(reasons).size).toBeGreaterThanOrEqual(3);
  });
});
