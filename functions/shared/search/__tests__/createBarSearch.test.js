import fc from 'fast-check';

import { createBarSearch } from '../createBarSearch.js';
import { toSearchableBar } from '../toSearchableBar.js';

function createBar(makerName, name, { country, ...facts } = {}) {
  const origins = country ? [{ id: country, country, region: null }] : [];
  const bar = {
    id: `${makerName} ${name}`,
    name,
    makerId: makerName,
    makerName,
    origins,
    originIds: origins.map((origin) => origin.id),
    cocoaPercent: 70,
    type: 'dark',
    flavorTags: [],
    score: 50,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...facts,
  };
  return toSearchableBar(bar, (countryName) => countryName);
}

const BARS = [
  createBar('Tony’s', 'Caramel Sea Salt', { type: 'milk', cocoaPercent: 32 }),
  createBar("Côte d'Or", 'Lait Noisettes', { type: 'milk', cocoaPercent: null, score: null }),
  createBar('Nordkyst', 'Mørk', { flavorNotes: ['tobacco'], cocoaPercent: 72.5 }),
  createBar('Nordkyst', 'Hazelnut', { type: 'milk', cocoaPercent: 45, score: 40 }),
  createBar('Nordkyst', 'Bianca', {
    type: 'white',
    cocoaPercent: 30,
    ingredients: ['zucchero', 'nocciole 20%'],
    score: 60,
  }),
  createBar('Fernhollow', 'Sambirano', { country: 'Madagascar', score: 75 }),
  createBar('Fernhollow', 'Sambirano, batch 21', { country: 'Madagascar', cocoaPercent: 85 }),
  createBar('Fernhollow', 'Organic Single Origin Dark Chocolate', { score: 99 }),
  createBar('Copper Kettle Chocolate', 'Sambirano', { country: 'Madagascar', score: 90 }),
  createBar('Copper Kettle Chocolate', 'Mint', { createdAt: '2021-01-01T00:00:00.000Z' }),
  createBar('Copper Kettle Chocolate', 'Mini', { score: 95 }),
  createBar('Алёнка', 'Молочный', { type: 'milk', cocoaPercent: 30 }),
];

const searchBars = createBarSearch();

async function searchIds(input, bars = BARS) {
  return (await searchBars(bars, input)).bars.map((bar) => bar.id);
}

describe('a typed query', () => {
  it.each([
    ['Tony’s', 'Tony’s Caramel Sea Salt'],
    ["Tony's", 'Tony’s Caramel Sea Salt'],
    ['tonys', 'Tony’s Caramel Sea Salt'],
    ['cote dor', "Côte d'Or Lait Noisettes"],
    ['mork', 'Nordkyst Mørk'],
    ['алёнка', 'Алёнка Молочный'],
    ['tobacco', 'Nordkyst Mørk'],
    ['mint', 'Copper Kettle Chocolate Mint'],
    ['mini 70% copper', 'Copper Kettle Chocolate Mini'],
    ['mitn', 'Copper Kettle Chocolate Mint'],
    ['madagascar 85%', 'Fernhollow Sambirano, batch 21'],
    ['85 sambirano', 'Fernhollow Sambirano, batch 21'],
    ['sambirano 21', 'Fernhollow Sambirano, batch 21'],
    ['72,5 %', 'Nordkyst Mørk'],
    ['nordkyst white', 'Nordkyst Bianca'],
    ['nord kyst mork 100g', 'Nordkyst Mørk'],
  ])('%s finds only %s', async (query, expectedId) => {
    expect(await searchIds({ query })).toEqual([expectedId]);
  });

  it.each([
    'sambirano fernhollow',
    'frenhollow sambriano 70%',
    'fernhollow smabirno',
    'fernhollow sa',
    'fernhollow sambirano unicorn 11%',
    'fernhollow smbira',
    'Fernhollow organic single origin Sambirano dark chocolate 70% cacao',
    'fernhollow sambirano with unlisted advertising words',
  ])('%s ranks the named bar first', async (query) => {
    expect((await searchIds({ query }))[0]).toBe('Fernhollow Sambirano');
  });

  it('orders the results by a word that has only one letter so far', async () => {
    expect((await searchIds({ query: 'nordkyst m' }))[0]).toBe('Nordkyst Mørk');
  });

  it('finds a maker typed without spaces', async () => {
    expect(await searchIds({ query: 'copperkettle' })).toHaveLength(3);
  });

  it('prefers a maker typed without spaces to a similar word', async () => {
    const bars = [...BARS, createBar('Condor', 'Camino')];
    expect(await searchIds({ query: 'cotedor' }, bars)).toEqual(["Côte d'Or Lait Noisettes"]);
  });

  it.each(['cherry', 'cherries'])('%s finds the singular and the plural', async (query) => {
    const bars = [createBar('Nordkyst', 'Cherry'), createBar('Nordkyst', 'Cherries')];
    expect(await searchIds({ query }, bars)).toHaveLength(2);
  });

  it.each(['organic dark chocolate', 'organic 70'])('%s selects by the claim', async (query) => {
    expect(await searchIds({ query })).toEqual(['Fernhollow Organic Single Origin Dark Chocolate']);
  });

  it.each(['hazel', 'hazelnut', 'hazelnuts'])(
    '%s finds the name, then its translation, then the ingredient',
    async (query) => {
      expect(await searchIds({ query })).toEqual([
        'Nordkyst Hazelnut',
        "Côte d'Or Lait Noisettes",
        'Nordkyst Bianca',
      ]);
    },
  );

  it('selects by generic words when the query has no others', async () => {
    expect(await searchIds({ query: 'single origin' })).toEqual([
      'Fernhollow Organic Single Origin Dark Chocolate',
    ]);
  });

  it.each(['巧克力', '!?.', '%', '🍫', 'h', 'constructor', '21%'])(
    '%s finds nothing',
    async (query) => {
      expect(await searchBars(BARS, { query })).toEqual({ bars: [], totalCount: 0 });
    },
  );

  it.each(['nordkyst mork 99%', 'mork unicorn'])('%s is a partial match', async (query) => {
    expect(await searchBars(BARS, { query })).toMatchObject({
      bars: [{ name: 'Mørk' }],
      isPartialMatch: true,
    });
  });

  it('does not relax the query to satisfy a filter', async () => {
    expect(await searchIds({ query: 'nordkyst mork', type: 'white' })).toEqual([]);
  });
});

describe('wrapper text', () => {
  it.each([
    'FERNHOLLOW\n~~ ee |\nSAMBIRANO\n70% cacao\nOrganic dark chocolate\nNet wt 57 g',
    'Sambirano valley beans.\nTotal Fat 18%\nSalt 0%\nwww.fernhollowchocolate.example',
    'FERNHOLL0W\nSAMBI RANO 70%',
  ])('ranks the printed bar first in %j', async (wrapperText) => {
    expect((await searchIds({ wrapperText }))[0]).toBe('Fernhollow Sambirano');
  });

  it('finds nothing in text without a maker or name', async () => {
    expect(await searchIds({ wrapperText: 'SS eee |\nDark chocolate 70%\nNet wt' })).toEqual([]);
  });
});

describe('filters and sorting', () => {
  it('sorts by score with unscored bars last', async () => {
    const { bars } = await searchBars(BARS, { query: 'hazelnut', sort: 'score' });

    expect(bars.map((bar) => bar.score)).toEqual([60, 40, null]);
  });

  it.each([undefined, 'copper'])('sorts the newest bar first for query %s', async (query) => {
    expect((await searchIds({ query, sort: 'newest' }))[0]).toBe('Copper Kettle Chocolate Mint');
  });

  it.each([
    [{ minCocoaPercent: 72, maxCocoaPercent: 72 }, 1],
    [{ maxCocoaPercent: 45 }, 4],
    [{ minCocoaPercent: 0, maxCocoaPercent: 100 }, BARS.length],
    [{ makerIds: ['Nordkyst', 'Tony’s'], type: 'milk' }, 2],
    [{ originIds: ['Madagascar'], makerIds: [] }, 3],
  ])('filter %j keeps %d bars', async (filters, expectedCount) => {
    expect((await searchBars(BARS, filters)).totalCount).toBe(expectedCount);
  });

  it('pages tied bars without repeats or gaps, in any storage order', async () => {
    const bars = Array.from({ length: 45 }, (unused, index) => createBar('Tied', `No ${index}`));
    const reversedBars = [...bars].reverse();

    const pages = await Promise.all([
      createBarSearch()(bars, { query: 'tied', pageNumber: 1 }),
      createBarSearch()(reversedBars, { query: 'tied', pageNumber: 2 }),
      createBarSearch()(bars, { query: 'tied', pageNumber: 3 }),
    ]);

    expect(pages.map((page) => page.bars.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flatMap((page) => page.bars.map((bar) => bar.id))).size).toBe(45);
  });
});

describe('the word index', () => {
  it('lets other tasks run while it is built', async () => {
    const bars = Array.from({ length: 1000 }, (unused, index) => createBar('Bulk', `No ${index}`));
    const otherTask = new Promise((resolve) => setTimeout(resolve, 0, 'other task'));

    const search = createBarSearch()(bars, { query: 'bulk' });

    expect(await Promise.race([search, otherTask])).toBe('other task');
    expect((await search).totalCount).toBe(1000);
  });

  it('lets other tasks run while it rates many matches', async () => {
    const bars = Array.from({ length: 5001 }, (unused, index) => ({ ...BARS[0], id: `${index}` }));
    const searchManyBars = createBarSearch();
    await searchManyBars(bars, { query: 'caramel' });
    const otherTask = new Promise((resolve) => setTimeout(resolve, 0, 'other task'));

    const search = searchManyBars(bars, { query: 'caramel' });

    expect(await Promise.race([search, otherTask])).toBe('other task');
    expect((await search).totalCount).toBe(5001);
  });

  it('gives the results of a new index after any update, for any text', async () => {
    const knownWord = fc.constantFrom('hazel', 'sambirano', 'nordkist', 'milk', '70%', 'co');
    const text = fc.array(fc.oneof(knownWord, fc.string({ unit: 'binary' })), { maxLength: 4 });
    const field = fc.constantFrom('query', 'wrapperText');

    await fc.assert(
      fc.asyncProperty(fc.subarray(BARS), field, text, async (bars, fieldName, words) => {
        const input = { [fieldName]: words.join(' ') };
        expect(await searchBars(bars, input)).toEqual(await createBarSearch()(bars, input));
      }),
    );
  });
});
