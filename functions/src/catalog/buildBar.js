import { analyzeIngredients } from '../../shared/ingredients/analyzeIngredients.js';
import { estimateFlavorWheel, findFlavorTags } from '../../shared/flavorNotes.js';
import { convertRatingToScore } from '../../shared/score.js';

/** The fields that an import, a submission or a curator supplies. All others are derived. */
const DEFAULT_FACTS = {
  barcodes: [],
  makerId: null,
  makerName: null,
  makerCountry: null,
  origins: [],
  cocoaPercent: null,
  ingredients: [],
  allergenStatement: null,
  flavorNotes: [],
  nutrition: null,
  awards: [],
  imageUrl: null,
  expertTasting: null,
  scoreOverride: null,
  curatedFlavorWheel: null,
  sources: [],
  curatedFields: [],
  status: 'published',
  authorId: null,
  mergedIntoBarId: null,
};

function deriveScore({ scoreOverride, expertTasting }, labelScore) {
  if (scoreOverride !== null) {
    return { score: scoreOverride, scoreSource: { kind: 'curator' } };
  }
  if (expertTasting) {
    const { rating, publisher, year } = expertTasting;
    const scoreSource = { kind: 'tasting', publisher, year };
    return { score: convertRatingToScore(rating), scoreSource };
  }
  if (labelScore) {
    return { score: labelScore.score, scoreSource: { kind: 'label', reasons: labelScore.reasons } };
  }
  return { score: null, scoreSource: null };
}

function derivePremiumDetail({ curatedFlavorWheel, flavorNotes }, ingredientNotes) {
  const flavorWheel = curatedFlavorWheel ?? estimateFlavorWheel(flavorNotes);
  if (flavorWheel.length === 0 && ingredientNotes.length === 0) return null;
  return { flavorWheel, isFlavorWheelEstimated: !curatedFlavorWheel, ingredientNotes };
}

/**
 * Returns the stored form of a bar. `suppliedFacts` needs `id`, `name`, `type` and `createdAt`.
 * To edit a stored bar, pass it with the changed facts; derived fields are recomputed.
 */
export function buildBar(suppliedFacts) {
  const facts = { ...DEFAULT_FACTS, ...suppliedFacts };
  const { allergens, labelScore, ingredientNotes } = analyzeIngredients(facts);
  return {
    ...facts,
    ...deriveScore(facts, labelScore),
    originIds: facts.origins.map((origin) => origin.id),
    flavorTags: findFlavorTags(facts.flavorNotes),
    allergens,
    premiumDetail: derivePremiumDetail(facts, ingredientNotes),
  };
}
