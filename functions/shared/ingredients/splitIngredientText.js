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
  [
    TRACE_PATTERN.source,
    CONTAINS_PATTERN.source,
    FOOTNOTE_PATTERN.source,
    // Elsewhere in a sentence the claim is about one ingredient: "lecithin free from soy".
    `^(?:(?:this|our|ce|notre|questo|este|diese[sr]?) [^,;]{0,40})?${ABSENCE_PATTERN.source}`,
  ].join('|'),
);

const SECTION_SEPARATOR_PATTERN = new RegExp(HEADING_PATTERN, 'g');
// A comma or period between digits is a decimal mark.
const SENTENCE_SEPARATOR_PATTERN = /\.(?!\d)/g;
const ITEM_SEPARATOR_PATTERN = /[;•⚫|]|,(?!\d)|(?<!\d),|\s[-–]\s/g;

const ITEM_PREFIX_PATTERN =
  /^(?:(?:and|et|und|y) |(?:contains )?(?:less than [\d.]+ ?%|[\d.]+ ?% or less) of:?|[\s:+-])+/i;
const ACRONYM_PATTERN = /^(?:PGPR|TBHQ|BH[AT]|E ?\d+[A-Z]?)$/;

/** Removes emphasis and footnote marks. A mark at the start of a line ends the sentence. */
function removeMarkup(text) {
  // Line breaks separate ingredients only in a list without commas; elsewhere they wrap lines.
  const lineSeparator = /,(?!\d)|;/.test(text) ? ' ' : ', ';
  return text
    .normalize('NFC')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&amp;/g, '&')
    .replace(/([^,\s]) *\r?\n *[*°º¹²³†‡]/g, '$1. ')
    .replace(/&quot;|\*o\b|[_*°º¹²³†‡®™"]/g, '')
    .replace(/\n/g, lineSeparator)
    .replace(/\s+/g, ' ')
    .replace(/\( ?\)/g, '')
    .trim();
}

/** Splits `text` before the first match of `pattern` that is outside brackets. */
function splitBefore(text, pattern) {
  const index = maskBrackets(foldText(text)).search(pattern);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

function formatIngredient(item) {
  const text = item.replace(ITEM_PREFIX_PATTERN, '').replace(/[\s:+'’“”([-]+$/, '');
  const isUpperCase = text === text.toUpperCase() && !ACRONYM_PATTERN.test(text);
  const casedText = isUpperCase ? text.toLowerCase() : text;
  return casedText.charAt(0).toUpperCase() + casedText.slice(1);
}

/** Returns `{ ingredient, otherText }`, where `ingredient` is null if `item` holds none. */
function parseItem(item, isFirstSentence) {
  const isCompound = findGlossaryEntries(item.match(/[([{].*/)?.[0] ?? '').length > 1;
  const [name, declaration] = isCompound ? [item, ''] : splitBefore(item, DECLARATION_PATTERN);
  const entries = findGlossaryEntries(name);
  // "Dark chocolate: cocoa 70% minimum" names what the declaration is about.
  const isSubject = declaration && entries.every((entry) => entry.key.includes('chocolate'));
  // After the first sentence, unknown text is more often a slogan than an ingredient.
  const isPlausible = entries.length > 0 || (isFirstSentence && /\p{L}{2}|E ?\d{3}/u.test(name));
  return isPlausible && !isSubject
    ? { ingredient: formatIngredient(name), otherText: declaration }
    : { ingredient: null, otherText: item };
}

/** A title such as "Dark chocolate" names one item; a list names several. */
function isList(ingredients) {
  const text = ingredients.join(', ');
  return /,(?!\d)/.test(text) && findGlossaryEntries(text).length > 1;
}

/** Parses the text under one heading. The list ends at the first statement that follows it. */
function parseSection(text) {
  const ingredients = [];
  const otherTexts = [];
  let isListEnded = false;
  splitTopLevel(text, SENTENCE_SEPARATOR_PATTERN).forEach((sentence, sentenceIndex) => {
    const [listText, statement] = isListEnded
      ? ['', sentence]
      : splitBefore(sentence, LIST_END_PATTERN);
    for (const item of splitTopLevel(listText, ITEM_SEPARATOR_PATTERN)) {
      const { ingredient, otherText } = parseItem(item, sentenceIndex === 0);
      if (ingredient) ingredients.push(ingredient);
      otherTexts.push(otherText);
    }
    otherTexts.push(statement);
    if (statement && ingredients.length > 0) isListEnded = true;
  });
  return { text, ingredients, otherTexts };
}

function formatStatement(texts) {
  const sentences = texts
    .flatMap((text) => splitTopLevel(text, SENTENCE_SEPARATOR_PATTERN))
    .filter((sentence) => findGlossaryEntries(sentence).some((entry) => entry.allergen))
    .map((sentence) => `${sentence.replace(/^[\s,;]+|[\s,;]+$/g, '')}.`);
  return sentences.join(' ') || null;
}

/**
 * Splits the ingredient text of a wrapper into its top-level `ingredients`; of a list repeated in
 * several languages it takes the first. Every other sentence that names an allergen is kept in
 * `allergenStatement`, so splitting never loses an allergen.
 */
export function splitIngredientText(text) {
  const sections = splitTopLevel(removeMarkup(text), SECTION_SEPARATOR_PATTERN).map(parseSection);
  const listSection =
    sections.find((section) => isList(section.ingredients)) ??
    sections.findLast((section) => section.ingredients.length > 0);
  const otherTexts = sections.flatMap((section) =>
    section === listSection ? section.otherTexts : [section.text],
  );
  return {
    ingredients: listSection?.ingredients ?? [],
    allergenStatement: formatStatement(otherTexts),
  };
}
