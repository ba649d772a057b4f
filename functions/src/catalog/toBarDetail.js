import { formatGtin } from '../../shared/barcode.js';
import { toBarSummary } from '../../shared/barSummary.js';

/** Returns the API form of a stored bar. Only a Premium caller receives `premiumDetail`. */
export function toBarDetail(bar, { isPremium }) {
  return {
    ...toBarSummary(bar),
    barcode: bar.barcodes.length > 0 ? formatGtin(bar.barcodes[0]) : null,
    makerCountry: bar.makerCountry,
    ingredients: bar.ingredients,
    allergens: bar.allergens,
    flavorNotes: bar.flavorNotes,
    scoreSource: bar.scoreSource,
    nutrition: bar.nutrition,
    awards: bar.awards,
    sources: bar.sources,
    hasFlavorWheel: bar.premiumDetail?.flavorWheel.length > 0,
    hasIngredientNotes: bar.premiumDetail?.ingredientNotes.length > 0,
    ...(isPremium && bar.premiumDetail && { premiumDetail: bar.premiumDetail }),
  };
}
