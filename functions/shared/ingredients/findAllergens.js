import { ALLERGEN_KEYS } from './allergens.js';
import { findGlossaryEntries } from './findGlossaryEntries.js';
import {
  ABSENCE_PATTERN,
  CONTAINS_PATTERN,
  HEADING_PATTERN,
  TRACE_PATTERN,
  foldText,
} from './labelPatterns.js';

const DELIMITER_PATTERN = new RegExp(
  [
    `(?<absent>${ABSENCE_PATTERN.source})`,
    `(?<trace>${TRACE_PATTERN.source})`,
    `(?<reset>${CONTAINS_PATTERN.source}|${HEADING_PATTERN.source}|\\.(?!\\d))`,
    '(?<opening>[([{])',
    '(?<closing>[)\\]}])',
    ',',
  ].join('|'),
  'g',
);

/** Cocoa and sugar are never traces: where they appear, an ingredient list has resumed. */
function isBaseIngredient(entry) {
  return entry.role === 'cocoa' || entry.role === 'sugar';
}

function updateScopes(scopes, { absent, trace, reset, opening, closing }) {
  if (opening) scopes.push(scopes.at(-1));
  if (closing && scopes.length > 1) scopes.pop();
  if (absent) scopes[scopes.length - 1] = 'absent';
  if (trace) scopes[scopes.length - 1] = 'trace';
  if (reset) scopes.fill('present');
}

/**
 * Returns `{ entry, scope }` for each glossary entry in `text`, where `scope` is present, trace
 * or absent. A trace or absence statement ends with its sentence or its enclosing bracket.
 */
export function findScopedEntries(text) {
  const foldedText = `${foldText(text)}.`;
  const scopedEntries = [];
  const scopes = ['present'];
  let startIndex = 0;
  for (const delimiter of foldedText.matchAll(DELIMITER_PATTERN)) {
    const entries = findGlossaryEntries(text.slice(startIndex, delimiter.index));
    const isListResumed = entries.some(isBaseIngredient);
    if (isListResumed) scopes[scopes.length - 1] = 'present';
    scopedEntries.push(...entries.map((entry) => ({ entry, scope: scopes.at(-1) })));
    updateScopes(scopes, delimiter.groups);
    startIndex = delimiter.index + delimiter[0].length;
  }
  return scopedEntries;
}

/** Returns the allergen keys that `texts` name. An ingredient is never also listed as a trace. */
export function findAllergens(texts) {
  const scopedEntries = texts.flatMap(findScopedEntries);
  const isNamed = (key, expectedScope) =>
    scopedEntries.some(({ entry, scope }) => entry.allergen === key && scope === expectedScope);
  return {
    contains: ALLERGEN_KEYS.filter((key) => isNamed(key, 'present')),
    mayContain: ALLERGEN_KEYS.filter((key) => isNamed(key, 'trace') && !isNamed(key, 'present')),
  };
}
