import { sortByScore } from './barOrder.js';
import { expandWord, findCompletions, joinSplitWords, mergeQualities } from './expandWord.js';
import { isGenericPrefix, isGenericWord } from './genericWords.js';
import { parseSearchText } from './parseSearchText.js';

const TYPE_WORDS = ['dark', 'milk', 'white'];
const MAX_WORD_COUNT = 20;

/** A word that matches only after correction counts as this fraction of a matched word. */
const CORRECTED_WORD_CREDIT = 0.75;
/** A bar must match half of the selecting words, or this many. */
const SUFFICIENT_CREDIT = 1.5;

const GENERIC_WORD_WEIGHT = 0.25;
/** Keeps a name made only of generic words from being fully covered by them. */
const COVERAGE_SMOOTHING = 0.2;
const FULL_NAME_COVERAGE_WEIGHT = 0.3;

function classifyWords(words, percents) {
  const typeWords = words.filter((word) => TYPE_WORDS.includes(word));
  const otherWords = words.filter((word) => !TYPE_WORDS.includes(word));
  const distinctiveWords = otherWords.filter((word) => word.length > 1 && !isGenericPrefix(word));
  const hasOnlyGenericWords = distinctiveWords.length + typeWords.length + percents.length === 0;
  return { typeWords, selectingWords: hasOnlyGenericWords ? otherWords : distinctiveWords };
}

/** Returns a map from each document that has a word of `qualities` to its best match strength. */
function findStrengths(postings, qualities) {
  const strengths = new Map();
  for (const [word, quality] of qualities) {
    postings.get(word).forEach((fieldWeight, document) => {
      strengths.set(document, Math.max(quality * fieldWeight, strengths.get(document) ?? 0));
    });
  }
  return strengths;
}

/** Returns each document that matches one of `terms`, with its totals over all of them. */
function collectCandidates(postings, terms) {
  const candidates = new Map();

  function addMatch(document, strength, credit) {
    if (!candidates.has(document)) {
      candidates.set(document, { document, strength: 0, credit: 0, termCount: 0 });
    }
    const candidate = candidates.get(document);
    candidate.strength += strength;
    candidate.credit += credit;
    candidate.termCount += 1;
  }

  for (const { completions, corrections } of terms) {
    const strengths = findStrengths(postings, completions);
    strengths.forEach((strength, document) => addMatch(document, strength, 1));
    findStrengths(postings, corrections).forEach((strength, document) => {
      if (!strengths.has(document)) addMatch(document, strength, CORRECTED_WORD_CREDIT);
    });
  }
  return [...candidates.values()];
}

function getBestCredit(candidates) {
  return candidates.reduce((best, { credit }) => Math.max(best, credit), 0);
}

/** Selects the documents that match all `terms` with the fewest corrections, else the closest. */
function selectCandidates(postings, terms) {
  const candidates = collectCandidates(postings, terms);
  const completeMatches = candidates.filter(({ termCount }) => termCount === terms.length);
  if (completeMatches.length > 0) {
    const bestCredit = getBestCredit(completeMatches);
    return completeMatches.filter(({ credit }) => credit === bestCredit);
  }
  // A stray word can match the wrong bar by chance, so bars that match one word fewer stay.
  const sufficientCredit = Math.min(SUFFICIENT_CREDIT, terms.length / 2);
  const minCredit = Math.max(sufficientCredit, getBestCredit(candidates) - 1);
  return candidates.filter(({ credit }) => credit >= minCredit);
}

function listConditions(percents, typeWords) {
  const hasPercent = ({ bar, nameWords }) =>
    percents.some(
      (percent) =>
        (bar.cocoaPercent !== null && Math.abs(bar.cocoaPercent - percent) < 1) ||
        nameWords.includes(String(percent)),
    );
  const typeConditions = typeWords.map(
    (word) =>
      ({ bar, nameWords, makerWords }) =>
        bar.type === word || nameWords.includes(word) || makerWords.includes(word),
  );
  return percents.length > 0 ? [hasPercent, ...typeConditions] : typeConditions;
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

function measureRelevance({ document, strength }, qualities) {
  return (
    strength +
    measureCoverage(document.makerWords, qualities) +
    measureCoverage(document.titleWords, qualities) +
    measureCoverage(document.nameWords, qualities) * FULL_NAME_COVERAGE_WEIGHT
  );
}

/**
 * Returns `{ matches: [{ bar, relevance }], isPartialMatch }` for a typed `query`. The match is
 * partial when no bar satisfies all of the query and the closest bars are returned instead.
 */
export function matchQuery({ postings, documents }, bars, query) {
  const { words: typedWords, percents } = parseSearchText(query);
  const words = [...new Set(joinSplitWords(postings, typedWords))].slice(0, MAX_WORD_COUNT);
  const { typeWords, selectingWords } = classifyWords(words, percents);
  const conditions = listConditions(percents, typeWords);
  const terms = selectingWords.map((word) => expandWord(postings, word));

  const hasOnlyConditions = terms.length === 0 && conditions.length > 0;
  let candidates = hasOnlyConditions
    ? sortByScore(bars).map((bar) => ({ document: documents.get(bar), strength: 0 }))
    : selectCandidates(postings, terms);
  let isPartialMatch = candidates[0]?.termCount < terms.length;

  for (const condition of conditions) {
    const satisfying = candidates.filter(({ document }) => condition(document));
    if (satisfying.length > 0 || hasOnlyConditions) candidates = satisfying;
    else isPartialMatch = true;
  }

  const qualities = mergeQualities([
    ...words.map((word) => findCompletions(postings, word)),
    ...terms.map((term) => term.corrections),
  ]);
  const matches = candidates.map((candidate) => ({
    bar: candidate.document.bar,
    relevance: measureRelevance(candidate, qualities),
  }));
  return { matches, isPartialMatch };
}
