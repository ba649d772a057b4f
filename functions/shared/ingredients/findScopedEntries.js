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
    '(?<opening>[([{])',
    '(?<closing>[)\\]}])',
    '(?<comma>[,;])',
  ].join('|'),
  'g',
);

/** Forms in which an ingredient list names things, but a list of traces does not. */
const RECIPE_KEYS = ['milk powder', 'milk fat', 'emulsifier', 'vanilla', 'salt'];

/** Labels often omit the period between a statement and the ingredients that follow it. */
function resumesIngredientList(entry, { scope, itemCount }) {
  if (entry.role === 'cocoa') return true;
  const isRecipeEntry =
    entry.role === 'sugar' || (itemCount > 0 && RECIPE_KEYS.includes(entry.key));
  return scope === 'trace' && isRecipeEntry;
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
  const { absence, trace, reset, opening, closing, comma } = delimiter.groups;
  if (reset) return [frame, ...outerFrames].map(() => createFrame('present'));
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
    for (const entry of findGlossaryEntries(text.slice(startIndex, delimiter.index))) {
      if (resumesIngredientList(entry, frame)) frame.scope = 'present';
      scopedEntries.push({ entry, scope: frame.scope });
    }
    frames = applyDelimiter(frames, delimiter);
    startIndex = delimiter.index + delimiter[0].length;
  }
  return scopedEntries;
}
