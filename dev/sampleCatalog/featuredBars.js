import {
  createCatalogId,
  createMakerId,
  createOrigin,
} from '../../functions/src/catalog/catalogIds.js';
import { SAMPLE_BARCODES } from './sampleBarcodes.js';

const SAMPLE_PUBLISHER = 'the sample catalog';

function createFeaturedBar(key, { makerName, rating, ...facts }) {
  return {
    id: createCatalogId(`sample:${key}`),
    barcodes: [SAMPLE_BARCODES[key].padStart(14, '0')],
    makerId: createMakerId(makerName),
    makerName,
    expertTasting: rating ? { rating, publisher: SAMPLE_PUBLISHER, year: 2025 } : null,
    sources: [{ name: 'Nibnote sample catalog', url: null }],
    createdAt: '2026-12-01T00:00:00.000Z',
    ...facts,
  };
}

/** The facts of the invented bars that tests, screenshots and the fake camera refer to. */
export const FEATURED_BARS = {
  sambirano: createFeaturedBar('sambirano', {
    name: 'Sambirano Valley',
    makerName: 'Alder & Pod',
    makerCountry: 'United Kingdom',
    origins: [createOrigin('Madagascar', 'Sambirano')],
    cocoaPercent: 72,
    type: 'dark',
    rating: 4,
    ingredients: ['Cocoa beans', 'Cane sugar', 'Cocoa butter'],
    allergenStatement: 'May contain milk and nuts.',
    flavorNotes: ['raspberry', 'citrus', 'honey'],
    nutrition: { energyKcal: 572, fat: 42, sugars: 27, protein: 8.6 },
    awards: [{ name: 'Harbour Chocolate Awards', year: 2025, level: 'Gold' }],
  }),
  piura: createFeaturedBar('piura', {
    name: 'Piura Blanco',
    makerName: 'Casa Lumbre',
    makerCountry: 'Peru',
    origins: [createOrigin('Peru', 'Piura')],
    cocoaPercent: 70,
    type: 'dark',
    rating: 4,
    ingredients: ['Cocoa beans', 'Cane sugar'],
    flavorNotes: ['jasmine', 'almond'],
  }),
  kokoaKamili: createFeaturedBar('kokoaKamili', {
    name: 'Kokoa Kamili',
    makerName: 'North Kiln',
    makerCountry: 'Denmark',
    origins: [createOrigin('Tanzania')],
    cocoaPercent: 75,
    type: 'dark',
    rating: 3.75,
    ingredients: ['Cocoa beans', 'Cane sugar', 'Cocoa butter'],
    flavorNotes: ['cherry', 'coffee'],
  }),
  hazelnutMilk: createFeaturedBar('hazelnutMilk', {
    name: 'Whole Hazelnut Milk',
    makerName: 'Bergmatt',
    makerCountry: 'Switzerland',
    cocoaPercent: 34,
    type: 'milk',
    ingredients: [
      'Sugar',
      'Hazelnuts 20%',
      'Cocoa butter',
      'Whole milk powder',
      'Cocoa mass',
      'Emulsifier (soy lecithin)',
    ],
    allergenStatement: 'May contain peanuts and wheat.',
    nutrition: { energyKcal: 566, fat: 38, sugars: 44, protein: 8.1 },
  }),
  unscored: createFeaturedBar('unscored', {
    name: 'Winter Edition',
    makerName: 'Maison Orée',
    makerCountry: 'France',
    type: 'white',
  }),
};
