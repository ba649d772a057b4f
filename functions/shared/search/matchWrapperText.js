import { FIELD_WEIGHTS } from './createWordIndex.js';
import { joinSplitWords, MATCH_QUALITIES, mergeQualities, splitCompound } from './expandWord.js';
import { isGenericWord } from './genericWords.js';
import { parseSearchText } from './parseSearchText.js';
import { rateCandidates } from './rateCandidates.js';
import { removeSmallPrint } from './removeSmallPrint.js';

const MIN_SELECTING_LENGTH = 3;
const MIN_CORRECTED_LENGTH = 5;
const MIN_COMPOUND_LENGTH = 8;
/** Text recognition produces short words from artwork, so a word's weight grows up to this length. */
const FULL_WEIGHT_LENGTH = 6;
const GENERIC_WORD_WEIGHT = 0.1;
const ORIGIN_WEIGHT = 0.3;
const PERCENT_FACTOR = 1.25;
/** A wrapper names its maker several times; a word that matches a maker by chance appears once. */
const REPEATED_MAKER_FACTOR = 2;
const MAKER_AND_NAME_WEIGHT = 2;
const MIN_RELEVANCE = 0.4;
/** Candidates far below the best one are omitted. */
const MIN_RELATIVE_RELEVANCE = 0.4;

function findIndexedWords(postings, word) {
  if (postings.has(word)) return [[word, MATCH_QUALITIES.exact]];
  // A web address often holds the maker's name without spaces.
  const parts = word.length >= MIN_COMPOUND_LENGTH ? splitCompound(postings, word) : [];
  if (parts.length > 0) return parts.map((part) => [part, MATCH_QUALITIES.exact]);
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  return [...postings.fuzzyGet(word, 1).keys()].map((match) => [match, MATCH_QUALITIES.typo]);
}

function readWrapperText(postings, wrapperText) {
  const { words, percents } = parseSearchText(removeSmallPrint(wrapperText));
  const distinctWords = [...new Set([...words, ...joinSplitWords(postings, words)])];
  const matchesByWord = new Map(
    distinctWords.map((word) => [word, findIndexedWords(postings, word)]),
  );
  const occurrences = words.flatMap((word) => matchesByWord.get(word)).map(([match]) => match);
  const isRepeated = (word, index) => !isGenericWord(word) && occurrences.indexOf(word) < index;
  return {
    qualities: mergeQualities(matchesByWord.values()),
    repeatedWords: new Set(occurrences.filter(isRepeated)),
    percents: new Set(percents),
  };
}

function findCandidates(postings, words) {
  const documents = new Set();
  for (const word of words) {
    if (word.length < MIN_SELECTING_LENGTH || isGenericWord(word)) continue;
    postings.get(word).forEach((fieldWeight, document) => {
      if (fieldWeight >= FIELD_WEIGHTS.name) documents.add(document);
    });
  }
  return [...documents].map((document) => ({ document }));
}

/** Returns a function that weighs a word from 0 to 1, by its length and its rarity in the index. */
function createWordWeigher({ postings, documents }) {
  const weights = new Map();
  const computeRarity = (documentCount) => Math.log(1 + documents.size / documentCount);

  function computeWeight(word) {
    if (isGenericWord(word)) return GENERIC_WORD_WEIGHT;
    const rarity = computeRarity(postings.get(word).size) / computeRarity(1);
    return rarity * Math.min(1, word.length / FULL_WEIGHT_LENGTH);
  }

  return function weighWord(word) {
    if (!weights.has(word)) weights.set(word, computeWeight(word));
    return weights.get(word);
  };
}

/** Returns the weight of the `words` that were read, reduced by the share that was not. */
function measureEvidence(words, { qualities, weighWord }) {
  let matchedWeight = 0;
  let totalWeight = 0;
  for (const word of words) {
    matchedWeight += weighWord(word) * (qualities.get(word) ?? 0);
    totalWeight += weighWord(word);
  }
  return matchedWeight && matchedWeight * (matchedWeight / totalWeight) ** 2;
}

function measureRelevance({ bar, makerWords, nameWords, titleWords, countryWords }, reading) {
  const omitMakerWords = (words) => words.filter((word) => !makerWords.includes(word));
  const isMakerRepeated = makerWords.some((word) => reading.repeatedWords.has(word));
  const maker =
    measureEvidence(makerWords, reading) * (isMakerRepeated ? REPEATED_MAKER_FACTOR : 1);
  const name = Math.max(
    measureEvidence(omitMakerWords(titleWords), reading),
    measureEvidence(omitMakerWords(nameWords), reading),
  );
  const origin = measureEvidence(countryWords, reading);
  const relevance =
    maker + name + origin * ORIGIN_WEIGHT + Math.sqrt(maker * name) * MAKER_AND_NAME_WEIGHT;
  return reading.percents.has(bar.cocoaPercent) ? relevance * PERCENT_FACTOR : relevance;
}

/**
 * Resolves to `{ matches: [{ bar, relevance }] }` for the recognized text of a wrapper. Most of that
 * text is noise, so it measures how much of each bar's maker and name appears in the text.
 */
export async function matchWrapperText(index, wrapperText) {
  const { postings } = index;
  const reading = {
    ...readWrapperText(postings, wrapperText),
    weighWord: createWordWeigher(index),
  };

  const candidates = findCandidates(postings, reading.qualities.keys());
  const matches = await rateCandidates(candidates, ({ document }) =>
    measureRelevance(document, reading),
  );
  const bestRelevance = matches.reduce((best, { relevance }) => Math.max(best, relevance), 0);
  const minRelevance = Math.max(MIN_RELEVANCE, bestRelevance * MIN_RELATIVE_RELEVANCE);
  return { matches: matches.filter(({ relevance }) => relevance >= minRelevance) };
}
