import { normalizeText } from '../../../functions/shared/normalizeText.js';
import { findOriginsInText } from './origins.js';

const COCOA_PATTERN = /cacao|cocoa|kakao/;
const OTHER_INGREDIENT =
  '(vanill\\w*|vainilla|vaniglia|sucre|sugar|zucchero|azucar|\\w*zucker|cafe|coffee|caffe|poivre|pepper|baies?|noix|nuts?|noci|coco|mangue|sel|salt|gingembre|cannelle|rhum|rum)';
/** "vanille Bourbon de Madagascar": an ingredient and the rest of its clause. */
const OTHER_INGREDIENT_CLAUSE_PATTERN = new RegExp(`\\b${OTHER_INGREDIENT}\\b[^,;.]*`, 'g');
/** "Madagascar vanilla", "Brazil nuts". */
const OTHER_INGREDIENT_ATTRIBUTE_PATTERN = /\w+ (bourbon )?(vanilla|nuts?|coffee)\b/g;

/** The article in "d'Équateur" and "dell'Ecuador". */
const ELISION_PATTERN = /\b(d|l|dell|dall)['’](?!ivoire)/gi;

function findCacaoOrigins(text) {
  return findOriginsInText(
    normalizeText(text.replace(ELISION_PATTERN, ' '))
      .replace(OTHER_INGREDIENT_ATTRIBUTE_PATTERN, '')
      .replace(OTHER_INGREDIENT_CLAUSE_PATTERN, ''),
  );
}

function listCocoaClauses(text) {
  return text
    .split(/[,;.](?![^()]*\))/)
    .filter((clause) => COCOA_PATTERN.test(clause.toLowerCase()));
}

/**
 * The `origins` column covers every ingredient, so several countries there are ambiguous, and one
 * that the label gives for another ingredient is not the cacao's.
 */
function findDeclaredOrigins(originText, ingredientText) {
  const origins = findCacaoOrigins(originText);
  if (origins.length !== 1) return [];
  const isDeclaredCountry = ({ country }) => country === origins[0].country;
  const isOtherIngredientOrigin =
    findOriginsInText(ingredientText).some(isDeclaredCountry) &&
    !findCacaoOrigins(ingredientText).some(isDeclaredCountry);
  return isOtherIngredientOrigin ? [] : origins;
}

/** Returns the cacao origins that an Open Food Facts product states, from its surest field. */
export function findProductOrigins({ name, genericName, ingredientText, originText }) {
  const candidates = [
    findCacaoOrigins(name),
    findCacaoOrigins(genericName),
    findCacaoOrigins(listCocoaClauses(ingredientText).join(', ')),
    findDeclaredOrigins(originText, ingredientText),
  ];
  return candidates.find((origins) => origins.length > 0) ?? [];
}
