import { findGlossaryEntries } from './findGlossaryEntries.js';
import {
  ABSENCE_PATTERN,
  CONTAINS_PATTERN,
  DECLARATION_PATTERN,
  FOOTNOTE_PATTERN,
  HEADING_PATTERN,
  TRACE_PATTERN,
  foldText,
} from './labelPatterns.js';
import { maskBrackets, splitTopLevel } from './splitTopLevel.js';

const LIST_END_PATTERN = new RegExp(
  [ABSENCE_PATTERN, TRACE_PATTERN, CONTAINS_PATTERN, HEADING_PATTERN, FOOTNOTE_PATTERN]
    .map((pattern) => pattern.source)
    .join('|'),
);

/** A comma or period between digits is a decimal mark. */
const SENTENCE_SEPARATOR_PATTERN = /\.(?!\d)/g;
const ITEM_SEPARATOR_PATTERN = /[;•|]|,(?!\d)|(?<!\d),|\s[-–]\s/g;

/** Removes emphasis and footnote marks. A mark at the start of a line ends the sentence. */
function removeMarkup(text) {
  return text
    .normalize('NFC')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&amp;/g, '&')
    .replace(/([^,\s])\s*\n[ *°º¹²³†‡]*[*°º¹²³†‡]/g, '$1. ')
    .replace(/&quot;|[_*°º¹²³†‡®™"]/g, '')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ');
}

/** Separates a title such as "Dark chocolate 70%. Ingredients:" from the list after it. */
function splitAtHeading(text) {
  const heading = HEADING_PATTERN.exec(foldText(text));
  const title = text.slice(0, heading?.index ?? 0);
  const isTitle = heading && splitTopLevel(title, ITEM_SEPARATOR_PATTERN).length <= 1;
  if (!isTitle) return { title: '', body: text };
  return { title, body: text.slice(heading.index + heading[0].length) };
}

function splitAtListEnd(text) {
  const endIndex = maskBrackets(foldText(text)).search(LIST_END_PATTERN);
  if (endIndex === -1) return { listText: text, trailingText: '' };
  return { listText: text.slice(0, endIndex), trailingText: text.slice(endIndex) };
}

/** After the first sentence, unknown text is more often a slogan than an ingredient. */
function isIngredient(item, sentenceIndex) {
  if (!/\p{L}{2}|E ?\d{3}/u.test(item)) return false;
  const isCompound = /[([{].*,/.test(item);
  if (!isCompound && DECLARATION_PATTERN.test(maskBrackets(foldText(item)))) return false;
  return sentenceIndex === 0 || findGlossaryEntries(item).length > 0;
}

function formatIngredient(item) {
  const text = item.replace(/^(?:and|et|und|y) |^[\s:+-]+|[\s:+([-]+$/gi, '');
  const isUpperCase = text === text.toUpperCase() && /\p{L}{5}|^SALT|^MILK/u.test(text);
  const casedText = isUpperCase ? text.toLowerCase() : text;
  return casedText.charAt(0).toUpperCase() + casedText.slice(1);
}

function namesAllergen(text) {
  return findGlossaryEntries(text).some((entry) => entry.allergen);
}

/**
 * Splits the ingredient text of a wrapper into its top-level `ingredients`. Every other sentence
 * that names an allergen is kept in `allergenStatement`, so splitting never loses an allergen.
 */
export function splitIngredientText(text) {
  const { title, body } = splitAtHeading(removeMarkup(text));
  const { listText, trailingText } = splitAtListEnd(body);
  const ingredients = [];
  const otherTexts = [title];
  splitTopLevel(listText, SENTENCE_SEPARATOR_PATTERN).forEach((sentence, sentenceIndex) => {
    for (const item of splitTopLevel(sentence, ITEM_SEPARATOR_PATTERN)) {
      if (isIngredient(item, sentenceIndex)) ingredients.push(formatIngredient(item));
      else otherTexts.push(item);
    }
  });
  const statements = [...otherTexts, trailingText]
    .flatMap((otherText) => splitTopLevel(otherText, SENTENCE_SEPARATOR_PATTERN))
    .filter(namesAllergen)
    .map((sentence) => `${sentence.replace(/^[\s,;]+|[\s,;]+$/g, '')}.`);
  return { ingredients, allergenStatement: statements.join(' ') || null };
}
