import { computeTasteProfile, summarizeTasteProfile } from '../tasteProfile.js';

const BARS = {
  peru: { cocoaPercent: 72, origins: [{ country: 'Peru' }, { country: 'Peru' }] },
  blend: { cocoaPercent: 69.5, origins: [{ country: 'Peru' }, { country: 'Ghana' }] },
  unlabelled: { cocoaPercent: null, origins: [] },
};

function computeProfile(...tastings) {
  const completeTastings = tastings.map((fields) => ({
    barId: 'peru',
    rating: 4,
    flavorTags: [],
    ...fields,
  }));
  return computeTasteProfile(completeTastings, (barId) => BARS[barId]);
}

describe('computeTasteProfile', () => {
  it('weighs a tag by the tastings rated 3.5 or more', () => {
    const { tagWeights } = computeProfile(
      { rating: 3.5, flavorTags: ['honey', 'citrus'] },
      { rating: 5, flavorTags: ['honey'] },
      { rating: 3, flavorTags: ['citrus', 'fig'] },
    );
    expect(tagWeights).toEqual([
      { key: 'honey', count: 2 },
      { key: 'citrus', count: 1 },
    ]);
  });

  it('averages every rating once per origin country', () => {
    const { originAverages } = computeProfile({ rating: 5 }, { barId: 'blend', rating: 2 });
    expect(originAverages).toEqual([
      { country: 'Peru', count: 2, averageRating: 3.5 },
      { country: 'Ghana', count: 1, averageRating: 2 },
    ]);
  });

  it('counts only liked bars with a percentage in the histogram', () => {
    const { cocoaHistogram } = computeProfile(
      {},
      { barId: 'blend' },
      { barId: 'unlabelled' },
      { rating: 2 },
    );
    expect(cocoaHistogram.map(({ count }) => count)).toEqual([0, 0, 1, 1, 0, 0]);
  });
});

describe('summarizeTasteProfile', () => {
  it.each([
    [{ flavorTags: ['citrus', 'lemon', 'honey'] }, 'You like fruity bars around 72%'],
    [{ flavorTags: ['bitter'] }, 'You like bars around 72%'],
    [{ barId: 'unlabelled', flavorTags: ['hazelnut'] }, 'You like nutty bars'],
    [{ barId: 'unlabelled' }, 'Tag some flavors to find your style'],
    [{ rating: 2 }, "You haven't found your favorite yet"],
  ])('describes %j as "%s"', (tasting, summary) => {
    expect(summarizeTasteProfile(computeProfile(tasting))).toBe(summary);
  });
});
