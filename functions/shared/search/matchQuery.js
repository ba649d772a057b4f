import {
  expandWord,
  findCompletions,
  joinSplitWords,
  mergeQualities,
  splitJoinedWord,
} from './expandWord.js';
import { isGenericPrefix, isGenericWord, isProductClaim } from './genericWords.js';
import { parseSearchText } from './parseSearchText.js';
import { rateCandidates } from './rateCandidates.js';
import { selectCandidates } from './selectCandidates.js';

const TYPE_WORDS = ['dark', 'milk', 'white'];
const MAX_WORD_COUNT = 20;
const MIN_WHOLE_WORD_LENGTH = 4;

const GENERIC_WORD_WEIGHT = 0.25;
/** Keeps a name made only of generic words from being fully covered by them. */
const COVERAGE_SMOOTHING = 0.2;
const FULL_NAME_COVERAGE_WEIGHT = 0.3;
const FRAGMENT_STRENGTH = 0.5;

/** The beginning of a generic word is distinctive only as a word of its own ("mini", "minimum"). */
function isDistinctive(postings, word) {
  if (word.length === 1 || isGenericWord(word)) return false;
  return !isGenericPrefix(word) || (word.length >= MIN_WHOLE_WORD_LENGTH && postings.has(word));
}

/** Generic words select bars only in a query without a distinctive word. */
function listSelectingWords(postings, words, hasConditions) {
  const distinctiveWords = words.filter((word) => isDistinctive(postings, word));
  if (distinctiveWords.length > 0) return distinctiveWords;
  // "vegan" narrows "vegan milk", but "chocolate" must not narrow "milk chocolate".
  return hasConditions ? words.filter(isProductClaim) : words;
}

/** `fragments` are too short or too generic to select bars, but may begin a word of the name. */
function classifyWords(postings, words, percents) {
  const typeWords = words.filter((word) => TYPE_WORDS.includes(word));
  const otherWords = words.filter((word) => !TYPE_WORDS.includes(word));
  const hasConditions = typeWords.length + percents.length > 0;
  const selectingWords = listSelectingWords(postings, otherWords, hasConditions);
  const fragments = otherWords.filter(
    (word) => !selectingWords.includes(word) && (word.length === 1 || !isGenericWord(word)),
  );
  return { typeWords, selectingWords, fragments };
}

function listConditions({ percents, bareNumbers, typeWords }) {
  // A number without a percent sign may instead be part of the name ("Batch 85").
  const hasPercent = ({ bar, nameWords }) =>
    (bar.cocoaPercent !== null &&
      percents.some((percent) => Math.abs(bar.cocoaPercent - percent) < 1)) ||
    bareNumbers.some((number) => nameWords.includes(number));
  const typeConditions = typeWords.map(
    (word) =>
      ({ bar, nameWords, makerWords }) =>
        bar.type === word || nameWords.includes(word) || makerWords.includes(word),
  );
  return percents.length > 0 ? [hasPercent, ...typeConditions] : typeConditions;
}

function selectByConditions(documents, conditions) {
  const candidates = [...documents.values()]
    .filter((document) => conditions.every((condition) => condition(document)))
    .map((document) => ({ document, strength: 0 }));
  return { candidates, isPartialMatch: false };
}

/** Returns the share of `words`, from 0 to 1, that the query accounts for. */
function measureCoverage(words, qualities) {
  let matchedWeight = 0;
  let totalWeight = COVERAGE_SMOOTHING;
  for (const word of words) {
    const weight = isGenericWord(word) ? GENERIC_WORD_WEIGHT : 1;
    matchedWeight += weight * (qualities.get(word) ?? 0);
    totalWeight += weight;
  }
  return matchedWeight / totalWeight;
}

function measureRelevance({ document, strength }, qualities, fragments) {
  const titleFragments = fragments.filter((fragment) =>
    document.titleWords.some((word) => word.startsWith(fragment)),
  );
  return (
    strength +
    titleFragments.length * FRAGMENT_STRENGTH +
    measureCoverage(document.makerWords, qualities) +
    measureCoverage(document.titleWords, qualities) +
    measureCoverage(document.nameWords, qualities) * FULL_NAME_COVERAGE_WEIGHT
  );
}

/**
 * Resolves to `{ matches: [{ bar, relevance }], isPartialMatch }` for a typed `query`. The match
 * is partial when no bar satisfies all of the query and the closest bars are returned instead.
 */
export async function matchQuery({ postings, documents }, query) {
  const { words: typedWords, percents, bareNumbers } = parseSearchText(query);
  const respacedWords = joinSplitWords(postings, typedWords).flatMap((word) =>
    splitJoinedWord(postings, word),
  );
  const words = [...new Set(respacedWords)].slice(0, MAX_WORD_COUNT);
  const { typeWords, selectingWords, fragments } = classifyWords(postings, words, percents);
  const conditions = listConditions({ percents, bareNumbers, typeWords });
  const terms = selectingWords.map((word) => expandWord(postings, word));

  const hasOnlyConditions = terms.length === 0 && conditions.length > 0;
  const { candidates, isPartialMatch } = hasOnlyConditions
    ? selectByConditions(documents, conditions)
    : selectCandidates(postings, terms, conditions);

  const qualities = mergeQualities([
    ...words.map((word) => findCompletions(postings, word)),
    ...terms.map((term) => term.corrections),
  ]);
  const matches = await rateCandidates(candidates, (candidate) =>
    measureRelevance(candidate, qualities, fragments),
  );
  return { matches, isPartialMatch };
}
