import { computeCheckDigit } from '../../functions/shared/barcode.js';
import { CURATED_ORIGINS } from '../../functions/shared/origins.js';
import { buildBar } from '../../functions/src/catalog/buildBar.js';
import { createCatalogId, createOrigin } from '../../functions/src/catalog/catalogIds.js';
import { createRandom } from './createRandom.js';
import { FEATURED_BARS } from './featuredBars.js';
import { generateSampleMakers } from './generateSampleMakers.js';
import { generateSampleRecipe } from './generateSampleRecipe.js';

const DEFAULT_BAR_COUNT = 3200;
const BARS_PER_MAKER = 6.5;
/** Within 952, featured bars use 9520, and tests use 9528 and 9529. */
const BARCODE_PREFIX = '09521';
const FIRST_CREATED_AT_MS = Date.parse('2024-01-01T00:00:00Z');
const LAST_CREATED_AT_MS = Date.parse('2026-11-30T00:00:00Z');
/** All are below 4, so the featured bars rated 4 have the top scores. */
const RATINGS = [
  2, 2.5, 2.75, 2.75, 3, 3, 3, 3.25, 3.25, 3.25, 3.5, 3.5, 3.5, 3.6, 3.75, 3.75, 3.9,
];
const MIN_AWARD_RATING = 3.5;
const AWARD_NAMES = ['Harbour Chocolate Awards', 'Golden Pod Prize', 'Meridian Cacao Cup'];
const ALLERGEN_STATEMENTS = [null, 'May contain nuts.', 'May contain milk, nuts and soy.'];

const ORIGINS = CURATED_ORIGINS.map(({ country, region }) => createOrigin(country, region));
const FEATURED_FACTS = Object.values(FEATURED_BARS);
const { sources: SAMPLE_SOURCES, expertTasting: SAMPLE_TASTING } = FEATURED_BARS.sambirano;

function createGtin(barIndex) {
  const digits = BARCODE_PREFIX + String(barIndex).padStart(8, '0');
  return digits + computeCheckDigit(digits);
}

function generateNutrition(random, { type, cocoaPercent }) {
  const isDark = type === 'dark';
  const fat = isDark ? Math.round(cocoaPercent * 0.55) + 2 : random.drawInteger(32, 39);
  const sugars = isDark ? 98 - cocoaPercent : random.drawInteger(38, 52);
  const protein = random.drawInteger(55, 95) / 10;
  const starch = 6;
  return {
    energyKcal: Math.round(9 * fat + 4 * (sugars + starch + protein)),
    fat,
    sugars,
    protein,
  };
}

function generateAward(random) {
  return {
    name: random.drawItem(AWARD_NAMES),
    year: random.drawInteger(2019, 2026),
    level: random.drawItem(['Gold', 'Silver', 'Bronze']),
  };
}

function generateReview(random) {
  if (!random.drawBoolean(0.75)) return {};
  const rating = random.drawItem(RATINGS);
  const hasAward = rating >= MIN_AWARD_RATING && random.drawBoolean(0.25);
  return {
    expertTasting: { ...SAMPLE_TASTING, rating, year: random.drawInteger(2019, 2026) },
    awards: hasAward ? [generateAward(random)] : [],
  };
}

function generateBarFacts(random, maker, barIndex) {
  const recipe = generateSampleRecipe(random, ORIGINS);
  return {
    id: createCatalogId(`sample:${barIndex}`),
    makerId: maker.id,
    makerName: maker.name,
    makerCountry: maker.country,
    ...recipe,
    ...generateReview(random),
    ...(random.drawBoolean(0.03) && { cocoaPercent: null }),
    ...(random.drawBoolean(0.04) && { ingredients: [] }),
    ...(random.drawBoolean(0.1) && { flavorNotes: [] }),
    barcodes: random.drawBoolean(0.9) ? [createGtin(barIndex)] : [],
    allergenStatement: random.drawItem(ALLERGEN_STATEMENTS),
    nutrition: random.drawBoolean(0.6) ? generateNutrition(random, recipe) : null,
    sources: SAMPLE_SOURCES,
    createdAt: new Date(random.drawInteger(FIRST_CREATED_AT_MS, LAST_CREATED_AT_MS)).toISOString(),
  };
}

/**
 * Returns `barCount` invented bars in their stored form, the featured bars first. The same
 * arguments give the same bars. No maker has two bars of one name.
 */
export function generateSampleCatalog({ barCount = DEFAULT_BAR_COUNT, seed = 1 } = {}) {
  const random = createRandom(seed);
  const makers = generateSampleMakers(random, Math.ceil(barCount / BARS_PER_MAKER));
  const featuredNames = new Set(FEATURED_FACTS.map((facts) => facts.name));
  const barKeys = new Set();
  const barFacts = [...FEATURED_FACTS];

  while (barFacts.length < barCount) {
    // Every maker gets one bar before the others are distributed at random.
    const maker = makers[barKeys.size] ?? random.drawItem(makers);
    const facts = generateBarFacts(random, maker, barFacts.length);
    const barKey = `${maker.id}/${facts.name}`;
    if (barKeys.has(barKey) || featuredNames.has(facts.name)) continue;
    barKeys.add(barKey);
    barFacts.push(facts);
  }
  return barFacts.map(buildBar);
}
