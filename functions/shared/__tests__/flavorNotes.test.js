import { estimateFlavorWheel, findFlavorTags } from '../flavorNotes.js';

describe('findFlavorTags', () => {
  it.each([
    [
      ['roasty', 'red berries'],
      ['roasted', 'berry'],
    ],
    [
      ['Orange blossom', 'dried fruit'],
      ['orange_blossom', 'dried_fruit'],
    ],
    [['peanut butter', 'cocoa butter'], ['peanut']],
    [
      ['nutmeg', 'coconut'],
      ['nutmeg', 'coconut'],
    ],
    [['not too sweet but fruity', 'no bitterness'], ['fruity']],
    [['cherry', 'cherries'], ['cherry']],
    [['sandy', 'off', ''], []],
  ])('maps %j to %j', (flavorNotes, expectedTags) => {
    expect(findFlavorTags(flavorNotes)).toEqual(expectedTags);
  });
});

describe('estimateFlavorWheel', () => {
  it('ranks the first flavor above the others', () => {
    expect(estimateFlavorWheel(['sandy', 'raspberry', 'honey'])).toEqual([
      { tag: 'raspberry', intensity: 4 },
      { tag: 'honey', intensity: 3 },
    ]);
  });

  it('applies an intensity word only to its own clause', () => {
    expect(estimateFlavorWheel(['very mild fruit and strong smoke', 'hint of mint'])).toEqual([
      { tag: 'smoky', intensity: 5 },
      { tag: 'fruity', intensity: 2 },
      { tag: 'mint', intensity: 1 },
    ]);
  });

  it('keeps the eight strongest flavors', () => {
    const wheel = estimateFlavorWheel([
      'faint fig, rum, tea, wine, malt, rose, mint, honey, lemon',
    ]);

    expect(wheel).toHaveLength(8);
    expect(wheel.map(({ tag }) => tag)).not.toContain('fig');
  });
});
