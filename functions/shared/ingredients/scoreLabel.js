const BASE_POINTS = 20;
const CRITERION_POINTS = 10;
const MIN_UNSWEETENED_COCOA_PERCENT = 95;
const MAX_UNSWEETENED_SUGAR_GRAMS = 5;

export function isSweetening(entry) {
  return entry.role === 'sugar' || entry.role === 'sweetener';
}

function listNames(entries) {
  const names = entries.map(({ key, name }) => (key === 'pgpr' ? name : name.toLowerCase()));
  return [...new Set(names)].join(' and ');
}

/** In "Chocolate (sugar, cocoa mass)" the first word names the compound, not an ingredient. */
function removeCompoundName(entries) {
  const isCompound = entries[0]?.key === 'chocolate' && entries.some(isSweetening);
  return isCompound ? entries.slice(1) : entries;
}

function checkOrigin(origins) {
  return origins.length > 0
    ? { text: 'Names its cocoa origin', isPositive: true }
    : { text: 'No cocoa origin on record', isPositive: false };
}

function checkOrder(entries) {
  if (!entries.some(isSweetening)) return { text: 'No sugar listed', isPositive: true };
  const firstEntry = entries.find((entry) => entry.role === 'cocoa' || isSweetening(entry));
  const sweetenerName = entries.find(isSweetening).role === 'sugar' ? 'sugar' : 'sweetener';
  return firstEntry.role === 'cocoa'
    ? { text: `Cocoa comes before ${sweetenerName}`, isPositive: true }
    : { text: `Lists ${sweetenerName} before cocoa`, isPositive: false };
}

function checkFats(entries) {
  const fats = entries.filter((entry) => entry.role === 'fat');
  if (fats.length > 0)
    return { text: `Has added ${listNames(fats.slice(0, 1))}`, isPositive: false };
  const hasCocoaButter = entries.some((entry) => entry.key === 'cocoa butter');
  const text = hasCocoaButter ? 'Cocoa butter is the only added fat' : 'No added fat listed';
  return { text, isPositive: true };
}

function checkAdditives(entries) {
  const additives = entries.filter((entry) => entry.role === 'artificial');
  return additives.length > 0
    ? { text: `Contains ${listNames(additives)}`, isPositive: false }
    : { text: 'No artificial flavor or PGPR listed', isPositive: true };
}

/** A list without a sweetener is more often truncated or in another language than sugar-free. */
function isKnownUnsweetened({ cocoaPercent, nutrition }) {
  const sugarGrams = nutrition?.sugars ?? Infinity;
  return cocoaPercent >= MIN_UNSWEETENED_COCOA_PERCENT || sugarGrams <= MAX_UNSWEETENED_SUGAR_GRAMS;
}

/**
 * Applies the rubric of docs/scoring.md to the glossary entries of each ingredient. The rubric
 * rewards absent ingredients, so it returns null unless the list is fully recognized and complete.
 */
export function scoreLabel(entriesByIngredient, { origins, cocoaPercent, nutrition }) {
  const entries = entriesByIngredient.flatMap(removeCompoundName);
  const isReadable =
    entriesByIngredient.every((matches) => matches.length > 0) &&
    entries.some((entry) => entry.role === 'cocoa') &&
    (entries.some(isSweetening) || isKnownUnsweetened({ cocoaPercent, nutrition }));
  if (!isReadable) return null;

  const reasons = [
    checkOrigin(origins),
    checkOrder(entries),
    checkFats(entries),
    checkAdditives(entries),
  ];
  const positiveCount = reasons.filter((reason) => reason.isPositive).length;
  return { score: BASE_POINTS + positiveCount * CRITERION_POINTS, reasons };
}
