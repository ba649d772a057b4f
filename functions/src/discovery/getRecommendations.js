import { toBarSummary } from '../../shared/barSummary.js';
import { buildHomeShelves } from '../catalog/buildHomeShelves.js';
import { getRecordCollection } from '../journal/journalRepository.js';
import { buildTasteModel } from './buildTasteModel.js';
import {
  RECOMMENDATION_COUNT,
  explainRecommendation,
  rankBars,
  selectRecommendedBars,
} from './recommendBars.js';

export const MAX_MODEL_TASTING_COUNT = 200;
/** Firestore accepts at most 30 values in an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const PARALLEL_QUERY_COUNT = 2;
/** A smaller catalog has too few good bars to fill two different shelves. */
const MIN_DISTINCT_SHELF_BAR_COUNT = 100;

/** A tombstone has neither `createdAt` nor `barId`, so no query in this file returns one. */
async function readLatestTastings(firestore, userId) {
  const snapshot = await getRecordCollection(firestore, userId, 'tastings')
    .orderBy('createdAt', 'desc')
    .limit(MAX_MODEL_TASTING_COUNT)
    .select('barId', 'rating', 'flavorTags')
    .get();
  return snapshot.docs.map((document) => document.data());
}

async function removeTastedBars(firestore, userId, bars) {
  const barIds = bars.map((bar) => bar.id);
  const snapshot = await getRecordCollection(firestore, userId, 'tastings')
    .where('barId', 'in', barIds)
    .select('barId')
    .get();
  const tastedBarIds = new Set(snapshot.docs.map((document) => document.get('barId')));
  return bars.filter((bar) => !tastedBarIds.has(bar.id));
}

/** Checks only the leading candidates against a long journal, instead of reading all of it. */
async function selectUntastedBars(firestore, userId, rankedBars, tasteModel) {
  const uncheckedBars = [...rankedBars];
  const untastedBars = [];
  let selectedBars = [];
  while (selectedBars.length < RECOMMENDATION_COUNT && uncheckedBars.length > 0) {
    const batches = Array.from({ length: PARALLEL_QUERY_COUNT }, () =>
      uncheckedBars.splice(0, MAX_FILTER_VALUE_COUNT),
    ).filter((bars) => bars.length > 0);
    const results = await Promise.all(
      batches.map((bars) => removeTastedBars(firestore, userId, bars)),
    );
    untastedBars.push(...results.flat());
    selectedBars = selectRecommendedBars(untastedBars, tasteModel);
  }
  return selectedBars;
}

/** Without tastings the list would repeat the Top scored shelf, which is just above it on Home. */
function listExcludedBarIds(bars, tastings) {
  if (tastings.length > 0) return tastings.map((tasting) => tasting.barId);
  if (bars.length < MIN_DISTINCT_SHELF_BAR_COUNT) return [];
  return buildHomeShelves(bars).topScored.map((bar) => bar.id);
}

export async function getRecommendations({ firestore, catalogIndex }, { userId }) {
  const [{ bars, barsById }, tastings] = await Promise.all([
    catalogIndex.getCatalog(),
    userId ? readLatestTastings(firestore, userId) : [],
  ]);
  const tasteModel = buildTasteModel(tastings, barsById);
  const excludedBarIds = new Set(listExcludedBarIds(bars, tastings));
  const rankedBars = rankBars(bars, tasteModel).filter((bar) => !excludedBarIds.has(bar.id));
  const recommendedBars =
    tastings.length < MAX_MODEL_TASTING_COUNT
      ? selectRecommendedBars(rankedBars, tasteModel)
      : await selectUntastedBars(firestore, userId, rankedBars, tasteModel);

  return {
    recommendations: recommendedBars.map((bar) => ({
      bar: toBarSummary(bar),
      reason: explainRecommendation(bar, tasteModel),
    })),
    ratedBarCount: tasteModel.ratedBarCount,
  };
}
