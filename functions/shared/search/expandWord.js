export const MATCH_QUALITIES = { exact: 1, prefix: 0.8, typo: 0.7, twoTypos: 0.55 };

const MIN_PREFIX_LENGTH = 2;
const MIN_ONE_TYPO_LENGTH = 3;
const MIN_DISTANT_CORRECTION_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 7;
const MIN_COMPOUND_PART_LENGTH = 2;
const MAX_CORRECTED_LENGTH = 30;

function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (unused, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** Returns the two indexed words that form `word` ("rittersport"), or none. */
export function splitCompound(postings, word) {
  if (word.length > MAX_CORRECTED_LENGTH) return [];
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = lastIndex; index >= MIN_COMPOUND_PART_LENGTH; index -= 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => postings.has(part))) return parts;
  }
  return [];
}

function hasAdjacentWords(words, [first, second]) {
  return words.some((word, index) => word === first && words[index + 1] === second);
}

/** Returns the two words that `word` joins in a maker or name ("cotedor"), or else `[word]`. */
export function splitJoinedWord(postings, word) {
  const parts = findCompletions(postings, word).size > 0 ? [] : splitCompound(postings, word);
  const isPhrase =
    parts.length > 0 &&
    [...postings.get(parts[0]).keys()].some(
      ({ makerWords, nameWords }) =>
        hasAdjacentWords(makerWords, parts) || hasAdjacentWords(nameWords, parts),
    );
  return isPhrase ? parts : [word];
}

/** Joins neighbors that are one indexed word ("val rhona"), unless both are indexed themselves. */
export function joinSplitWords(postings, words) {
  const joinedWords = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    const isSplit =
      previousWord !== undefined &&
      postings.has(previousWord + word) &&
      !(postings.has(previousWord) && postings.has(word));
    joinedWords.push(isSplit ? joinedWords.pop() + word : word);
  }
  return joinedWords;
}

/** Returns the singular and plural forms of `word` that prefix matching does not reach. */
function listNumberForms(word) {
  return [
    word.replace(/(?<=...)s$/, ''),
    word.replace(/(?<=...)ies$/, 'y'),
    word.replace(/(?<=...)y$/, 'ies'),
  ];
}

/** Returns a map from the indexed words that equal or complete `word` to their match quality. */
export function findCompletions(postings, word) {
  const qualities = new Map();
  if (word.length >= MIN_PREFIX_LENGTH) {
    for (const match of postings.atPrefix(word).keys()) {
      qualities.set(match, MATCH_QUALITIES.prefix);
    }
  }
  for (const form of listNumberForms(word)) {
    if (postings.has(form)) qualities.set(form, MATCH_QUALITIES.prefix);
  }
  if (postings.has(word)) qualities.set(word, MATCH_QUALITIES.exact);
  return qualities;
}

function isCorrectable(word) {
  const hasCorrectableLength =
    word.length >= MIN_ONE_TYPO_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
  return hasCorrectableLength && !/^\d+$/.test(word);
}

/** Returns a map from the indexed words that `word` may misspell to their match quality. */
function findCorrections(postings, word) {
  const qualities = new Map();
  const maxDistance = word.length >= MIN_TWO_TYPO_LENGTH && !postings.has(word) ? 2 : 1;
  for (const [match, [, distance]] of postings.fuzzyGet(word, maxDistance)) {
    qualities.set(match, distance > 1 ? MATCH_QUALITIES.twoTypos : MATCH_QUALITIES.typo);
  }
  // The Levenshtein distance of fuzzyGet counts two swapped letters as two edits.
  for (const match of listTranspositions(word)) {
    if (postings.has(match)) qualities.set(match, MATCH_QUALITIES.typo);
  }
  return qualities;
}

/** Returns the indexed words that begin with `word` after one edit past its first letter. */
function findMisspelledCompletions(postings, word) {
  // `word` has only letters and digits, so it needs no escaping.
  const patterns = [...word].slice(1).flatMap((letter, index, letters) => {
    const head = letters.slice(0, index).join('');
    const tail = letters.slice(index + 1).join('');
    return [`${head}.?${tail}`, `${head}.${letter}${tail}`];
  });
  const editedPrefix = new RegExp(`^.(?:${patterns.join('|')})`, 'u');
  return [...postings.atPrefix(word[0]).keys()].filter((match) => editedPrefix.test(match));
}

/** The slower and looser lookups, for a word that has no completion and no correction. */
function findDistantCorrections(postings, word) {
  const matches = splitCompound(postings, word);
  if (word.length >= MIN_DISTANT_CORRECTION_LENGTH) {
    matches.push(...findMisspelledCompletions(postings, word));
    for (const transposition of listTranspositions(word)) {
      matches.push(...postings.fuzzyGet(transposition, 1).keys());
    }
  }
  return new Map(matches.map((match) => [match, MATCH_QUALITIES.twoTypos]));
}

/** Returns the `completions` and `corrections` of a typed word, as maps to match quality. */
export function expandWord(postings, word) {
  const completions = findCompletions(postings, word);
  if (!isCorrectable(word)) return { completions, corrections: new Map() };

  const corrections = findCorrections(postings, word);
  if (completions.size + corrections.size > 0) return { completions, corrections };
  return { completions, corrections: findDistantCorrections(postings, word) };
}

/** Returns one map with the highest quality of each word in `qualityMaps`. */
export function mergeQualities(qualityMaps) {
  const merged = new Map();
  for (const qualities of qualityMaps) {
    for (const [word, quality] of qualities) {
      merged.set(word, Math.max(quality, merged.get(word) ?? 0));
    }
  }
  return merged;
}
