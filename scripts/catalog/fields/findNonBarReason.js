import { splitWords } from '../../../functions/shared/normalizeText.js';

const MAX_BAR_GRAMS = 600;

const NON_BAR_CATEGORY_PATTERN =
  /^en:(assorted-chocolates|bonbons|chocolate-(molds|eggs|rabbits|chips|truffles|sculptures|powders|spreads|covered-\w+|coated-\w+|biscuity-bars)|liqueur-chocolates|easter-\w+|advent-calendars|cocoa-and-chocolate-powders|(hot-|instant-)?beverages|biscuits-and-cakes|pastries|frozen-foods|dairies|spreads|breakfast-cereals|dietary-supplements|(protein|energy|cereal)-bars|individually-wrapped-chocolates|bars-covered-with-chocolate)$/;

/** Words that name another product wherever they are in the name. Model-labelled. */
const NON_BAR_WORDS = [
  'eggs?|oeufs?|loeuf|uov[oa]|ovetti|huevos?|bunny|bunnies|rabbits?|lapins?|poules?|friture|easter|paques|santa|pere noel|advent|avent|calendrier|calendar|sujets?|moulages?|figurines?|coins|sucettes?|lollipops?|robins|camembert',
  'assort\\w*|coffret|ballotin|boite|box|sachet|pouch|bonbons?|bombones|cioccolatini|pralinen|papillotes?|truffles|truffes|rochers?|bouchees?|mendiants|orangettes?|dragees?|napolitains?',
  'cups?|kisses|buttons|bites|balls|boules?|billes?|drops|gocce|pistoles|palets?|pastilles?|chips|chipits|morsels|clusters?|duds|promises|vermicelles?|sprinkles|gems|thins',
  'covered|coated|enrob\\w+|ricopert\\w+|schokoliert\\w*|hot chocolate|chocolat chaud|cioccolata calda|drinking|a la taza|powder|poudre|polvere|tartiner|spread|fondue|protein bars?|granola',
];
/** Words that name another product at the start of a name, and a bar's inclusion later in it. */
const NON_BAR_FIRST_WORDS =
  'pepites?|perles?|eclats|feves|grue|amandes|noisettes|raisins|cerises|gaufrettes?|cookies?|biscuits?|sables?|guimauves?|oursons?|muffins?|brownies?|mousse|pralines|chocolats|chocolates|tuiles?|crepes?|pains?|cigarettes?';
const NON_BAR_NAME_PATTERN = new RegExp(
  `\\b(${NON_BAR_WORDS.join('|')})\\b|^(${NON_BAR_FIRST_WORDS})\\b(?= |$)`,
);
const BAR_NAME_PATTERN = /\b(tablettes?|tavoletta|tableta|tafel|chocolate bar)\b/;

function parseGrams(quantity) {
  const match = /^(\d+(?:[.,]\d+)?) ?(kg|g)/i.exec(quantity);
  if (!match) return null;
  return Number(match[1].replace(',', '.')) * (match[2].toLowerCase() === 'kg' ? 1000 : 1);
}

/** Returns why an Open Food Facts product is not a chocolate bar, or null if it may be one. */
export function findNonBarReason({ name, categories, quantity }) {
  const nameWords = splitWords(name).join(' ');
  if (BAR_NAME_PATTERN.test(nameWords)) return null;

  const category = categories.find((tag) => NON_BAR_CATEGORY_PATTERN.test(tag));
  if (category) return `"${name}" is not a bar (category ${category})`;
  const word = NON_BAR_NAME_PATTERN.exec(nameWords)?.[0];
  if (word) return `"${name}" is not a bar (word "${word}")`;
  if (parseGrams(quantity) > MAX_BAR_GRAMS) return `"${name}" is not a bar (quantity ${quantity})`;
  return null;
}
