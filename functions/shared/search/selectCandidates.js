/** A word that matches only after correction counts as this fraction of a matched word. */
const CORRECTED_WORD_CREDIT = 0.75;
/** A partial match needs credit for half of the terms, or this much. */
const SUFFICIENT_CREDIT = 1.5;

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

function keepBestCredit(candidates, tolerance) {
  const bestCredit = candidates.reduce((best, { credit }) => Math.max(best, credit), 0);
  return candidates.filter(({ credit }) => credit >= bestCredit - tolerance);
}

/** A condition that no candidate satisfies is dropped, and makes the match partial. */
function selectCompleteMatches(completeMatches, conditions) {
  let candidates = completeMatches;
  let isPartialMatch = false;
  for (const condition of conditions) {
    const satisfying = candidates.filter(({ document }) => condition(document));
    if (satisfying.length > 0) candidates = satisfying;
    else isPartialMatch = true;
  }
  return { candidates: keepBestCredit(candidates, 0), isPartialMatch };
}

/** Each satisfied condition counts like a matched term. */
function selectClosestMatches(candidates, terms, conditions) {
  for (const candidate of candidates) {
    const satisfiedCount = conditions.filter((condition) => condition(candidate.document)).length;
    candidate.credit += satisfiedCount;
    candidate.strength += satisfiedCount;
  }
  const minCredit = Math.min(SUFFICIENT_CREDIT, terms.length / 2);
  const sufficientMatches = candidates.filter(({ credit }) => credit >= minCredit);
  // A stray word can match the wrong bar by chance, so bars that match one word fewer stay.
  return { candidates: keepBestCredit(sufficientMatches, 1), isPartialMatch: true };
}

/**
 * Returns `{ candidates: [{ document, strength }], isPartialMatch }`: the documents that match all
 * `terms` (from `expandWord`) and `conditions` with the fewest corrections, else the closest ones.
 */
export function selectCandidates(postings, terms, conditions) {
  const candidates = collectCandidates(postings, terms);
  const completeMatches = candidates.filter(({ termCount }) => termCount === terms.length);
  return completeMatches.length > 0
    ? selectCompleteMatches(completeMatches, conditions)
    : selectClosestMatches(candidates, terms, conditions);
}
