import { splitWords } from '../../../functions/shared/normalizeText.js';

const MAX_BAR_GRAMS = 600;

/** The lists of this module are model-labelled regular expression alternatives. */
const NON_BAR_CATEGORIES = [
  'assorted-chocolates|bonbons|liqueur-chocolates|individually-wrapped-chocolates',
  'chocolate-(molds|eggs|rabbits|chips|truffles|sculptures|powders|spreads|biscuity-bars)',
  'chocolate-(covered|coated)-\\w+|easter-\\w+|advent-calendars|cocoa-and-chocolate-powders',
];
/** Contributors also put these on bars, so a name such as "Dark chocolate" outweighs them. */
const UNRELIABLE_NON_BAR_CATEGORIES = [
  'beverages|biscuits-and-cakes|pastries|frozen-foods|dairies|spreads|breakfast-cereals',
  'dietary-supplements|(protein|energy|cereal)-bars|bars-covered-with-chocolate',
];

/** Words that name another product wherever they are in the name. */
const NON_BAR_WORDS = [
  'eggs?|l?oeufs?|uov[oa]|ovetti|huevos?|bunny|bunnies|rabbits?|lapins?|poules?|friture|easter',
  'paques|santa claus|pere noel|advent|avent|calendrier|calendar|sujets?|moulages?|figurines?',
  'coins|loonies|teddy|pigs|robins|camembert|sucettes?|lollipops?|minis|snack size|squares',
  'assort\\w*|coffret|ballotin|boite|box(es)?|sachet|pouch|bonbons?|bombones|cioccolatini',
  'pralinen|papillotes?|truffles|truffes|rochers?|bouchees?|mendiants|orangettes?|dragees?',
  'napolitains?|cups?|kisses|buttons|bites|balls|boules?|billes?|drops|gocce|pistoles|palets?',
  'pastilles?|chips|chipits|morsels|clusters?|duds|promises|vermicelles?|thins|brandy beans',
  'covered|coated|enrob\\w+|ricopert\\w+|schokoliert\\w*|chocolate (almonds|berries)$|morceaux de chocolat',
  'hot chocolate|chocolat chaud|cioccolata calda|drinking|a la taza|powder|poudre|polvere',
  '(unsweetened|house) cocoa$|tartiner|spread|fondue|frosting|brownie mix|brownies|tart$',
  'protein bars?|after eight|berge|blatter|granola|sundae|happen|schokokissen|snippers',
];
/** Words that name another product at the start of a name, and a bar's inclusion later in it. */
const NON_BAR_FIRST_WORDS = [
  'pepites?|perles?|gaufrettes?|biscuits|sables|guimauves?|oursons?|muffins?|mousse',
  'pralines|chocolats|chocolates|tuiles?|crepes?|pains?|cigarettes?',
];

const CATEGORY_PATTERN = new RegExp(`^en:(${NON_BAR_CATEGORIES.join('|')})$`);
const UNRELIABLE_CATEGORY_PATTERN = new RegExp(`^en:(${UNRELIABLE_NON_BAR_CATEGORIES.join('|')})$`);
const NAME_PATTERN = new RegExp(
  `\\b(${NON_BAR_WORDS.join('|')})\\b|^(${NON_BAR_FIRST_WORDS.join('|')})\\b`,
);
const BAR_NAME_PATTERN = /^(?!assort).*\b(tablettes?|tavoletta|tableta|tafel|chocolate bar)\b/;
const CHOCOLATE_NAME_PATTERN =
  /\b((dark|milk|white) chocolate|(chocolat|cacao) (noir|blanc|au lait))\b/;
/** The main ingredient of a drink, a dessert or a cake. */
const NON_BAR_INGREDIENT_PATTERN =
  /^((filtered )?water|eau|acqua|agua|wasser|almond ?milk|(wheat )?flour|farine|farina)\b/i;

function parseGrams(quantity) {
  const match = /^(\d+(?:[.,]\d+)?) ?(kg|g)/i.exec(quantity);
  if (!match) return null;
  return Number(match[1].replace(',', '.')) * (match[2].toLowerCase() === 'kg' ? 1000 : 1);
}

function findEvidence({ name, categories, quantity, ingredientText }) {
  const nameWords = splitWords(name).join(' ');
  if (BAR_NAME_PATTERN.test(nameWords)) return null;

  const isNamedChocolate = CHOCOLATE_NAME_PATTERN.test(nameWords);
  const category = categories.find(
    (tag) =>
      CATEGORY_PATTERN.test(tag) || (!isNamedChocolate && UNRELIABLE_CATEGORY_PATTERN.test(tag)),
  );
  if (category) return `category ${category}`;
  const word = NAME_PATTERN.exec(nameWords)?.[0];
  if (word) return `word "${word}"`;
  const ingredient = NON_BAR_INGREDIENT_PATTERN.exec(ingredientText)?.[0];
  if (ingredient) return `first ingredient "${ingredient}"`;
  return parseGrams(quantity) > MAX_BAR_GRAMS ? `quantity ${quantity}` : null;
}

/** Returns why an Open Food Facts product is not a chocolate bar, or null if it may be one. */
export function findNonBarReason(product) {
  const evidence = findEvidence(product);
  return evidence && `"${product.name}" is not a bar (${evidence})`;
}
