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
    `(?<absence>${ABSENCE_PATTERN.source})`,
    `(?<trace>${TRACE_PATTERN.source})`,
    `(?<reset>${CONTAINS_PATTERN.source}|${HEADING_PATTERN.source}|\\.(?!\\d))`,
    '(?<contrast>\\b(?:but|aber|pero)\\b)',
    '(?<opening>[([{])',
    '(?<closing>[)\\]}])',
    '(?<comma>[,;])',
  ].join('|'),
  'g',
);

/** Forms in which an ingredient list names items, but a list of traces does not. */
const RECIPE_KEYS = ['milk powder', 'milk fat', 'emulsifier', 'vanilla', 'salt'];

/** An item such as "hazelnuts 12%". A list of traces gives no amounts. */
const MEASURED_ITEM_PATTERN = /^\s*(?:\p{L}+ ){1,3}\d+(?:\.\d+)? ?%\s*$/u;

/** Labels often omit the period between a statement and the ingredients that follow it. */
function resumesIngredientList(entry, itemText, { scope, itemCount }) {
  if (entry.role === 'cocoa') return true;
  if (scope !== 'trace') return false;
  if (entry.role === 'sugar') return true;
  // The first item is the statement's own object: "may contain milk powder".
  if (itemCount === 0 && entry.allergen) return false;
  return RECIPE_KEYS.includes(entry.key) || MEASURED_ITEM_PATTERN.test(itemText);
}

/** Rewrites forms in which a word takes its meaning from a neighbouring phrase. */
function expandShorthand(text) {
  return text
    .replace(/(l[eé]cith?in[ae]?s?) ?[([]([a-z]+)[)\]]/gi, '$1 $2')
    .replace(
      /((?:cocoa|cacao)[\d .%]*\((?:mass|paste|beans?|liquor),? (?:and )?)butter/gi,
      '$1cocoa butter',
    )
    .replace(/beurre( et (?:p[âa]te|poudre|masse) de cacao)/gi, 'beurre de cacao$1');
}

/** A frame is the state of one bracket level. `itemCount` counts the commas in its scope. */
function createFrame(scope, endsAtComma = false) {
  return { scope, endsAtComma, itemCount: 0 };
}

/** Returns the stack of frames, innermost first, that holds after `delimiter`. */
function applyDelimiter([frame, ...outerFrames], delimiter) {
  const { absence, trace, reset, contrast, opening, closing, comma } = delimiter.groups;
  if (reset) return [frame, ...outerFrames].map(() => createFrame('present'));
  if (contrast && frame.scope === 'absent') return [createFrame('present'), ...outerFrames];
  if (opening) return [createFrame(frame.scope), frame, ...outerFrames];
  if (closing && outerFrames.length > 0) return outerFrames;
  if (trace) return [createFrame('trace'), ...outerFrames];
  if (absence) {
    const isInsideList = frame.itemCount > 0 || outerFrames.length > 0;
    return [createFrame('absent', isInsideList), ...outerFrames];
  }
  if (!comma) return [frame, ...outerFrames];
  const nextFrame = frame.endsAtComma ? createFrame('present') : frame;
  return [{ ...nextFrame, itemCount: frame.itemCount + 1 }, ...outerFrames];
}

/**
 * Returns `{ entry, scope }` for each glossary entry in `labelText`, where `scope` is present, trace
 * or absent. A statement ends with its sentence or bracket; in doubt an entry counts as present.
 */
export function findScopedEntries(labelText) {
  const text = expandShorthand(labelText);
  const scopedEntries = [];
  let frames = [createFrame('present')];
  let startIndex = 0;
  for (const delimiter of `${foldText(text)}.`.matchAll(DELIMITER_PATTERN)) {
    const [frame] = frames;
    const itemText = text.slice(startIndex, delimiter.index);
    for (const entry of findGlossaryEntries(itemText)) {
      if (resumesIngredientList(entry, itemText, frame)) frame.scope = 'present';
      scopedEntries.push({ entry, scope: frame.scope });
    }
    frames = applyDelimiter(frames, delimiter);
    startIndex = delimiter.index + delimiter[0].length;
  }
  return scopedEntries;
}
