import { mapInTasks } from './mapInTasks.js';

/** A broad query matches most of the catalog, and rating it in one task would delay scans. */
const CANDIDATES_PER_TASK = 5000;

/** Resolves to `[{ bar, relevance }]` for `candidates`, each of which has a `document`. */
export function rateCandidates(candidates, measureRelevance) {
  return mapInTasks(candidates, CANDIDATES_PER_TASK, (candidate) => ({
    bar: candidate.document.bar,
    relevance: measureRelevance(candidate),
  }));
}
