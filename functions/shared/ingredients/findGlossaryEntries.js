import { correctToken } from './correctToken.js';
import { getGlossaryIndex } from './glossaryIndex.js';
import { tokenizeIngredientText } from './tokenizeIngredientText.js';

/** Tokens, hence "san" for "sans". */
const NEGATING_PREFIXES = new Set('no non without san ni senza sin ohne zonder uden'.split(' '));
const NEGATING_SUFFIX_PATTERN = /^free$|frei(e[mnr]?)?$/;
const WORDS_QUALIFIED_BY_FREE = ['range', 'flowing'];

function matchPhrase(tokens, startIndex, phraseTrie) {
  let match = null;
  let node = phraseTrie.children.get(tokens[startIndex]);
  for (let endIndex = startIndex + 1; node; endIndex += 1) {
    if (node.entry) match = { entries: [node.entry], endIndex };
    node = node.children.get(tokens[endIndex]);
  }
  return match;
}

function matchStems(tokens, index, { stemPattern, entriesByStem }) {
  const token = tokens[index];
  const stems = NEGATING_SUFFIX_PATTERN.test(token) ? [] : (token.match(stemPattern) ?? []);
  const entries = stems.map((stem) => entriesByStem.get(stem)).filter(Boolean);
  return { entries, endIndex: index + 1 };
}

function isNegated(tokens, startIndex, endIndex) {
  if (NEGATING_PREFIXES.has(tokens[startIndex - 1])) return true;
  const isFollowedByFree = ['free', 'frei'].includes(tokens[endIndex]);
  return isFollowedByFree && !WORDS_QUALIFIED_BY_FREE.includes(tokens[endIndex + 1]);
}

/**
 * Returns the glossary entries that `text` names, in order and with repeats. A negation removes
 * only the adjacent term, so "lactose-free milk" still names milk.
 */
export function findGlossaryEntries(text) {
  const glossaryIndex = getGlossaryIndex();
  const tokens = tokenizeIngredientText(text).map((token) =>
    correctToken(token, glossaryIndex.vocabulary),
  );
  const entries = [];
  let index = 0;
  while (index < tokens.length) {
    const match =
      matchPhrase(tokens, index, glossaryIndex.phraseTrie) ??
      matchStems(tokens, index, glossaryIndex);
    if (!isNegated(tokens, index, match.endIndex)) entries.push(...match.entries);
    index = match.endIndex;
  }
  return entries;
}
