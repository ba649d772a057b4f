import { toBarSummary } from '../../shared/barSummary.js';
import { buildHomeShelves } from '../catalog/buildHomeShelves.js';
import { getRecordCollection } from '../journal/journalRepository.js';
import { buildTasteModel } from './buildTasteModel.js';
import { readTastedBarIds } from './readTastedBarIds.js';
import { explainRecommendations, rankBars, selectRecommendedBars } from './recommendBars.js';

export const MAX_MODEL_TASTING_COUNT = 200;
/** A smaller catalog has too few good bars to fill two different shelves. */
const MIN_DISTINCT_SHELF_BAR_COUNT = 100;

/** Returns tastings newest first. A tombstone has no `createdAt`, so the order excludes it. */
async function readLatestTastings(firestore, userId) {
  const snapshot = await getRecordCollection(firestore, userId, 'tastings')
    .orderBy('createdAt', 'desc')
    .limit(MAX_MODEL_TASTING_COUNT)
    .select('barId', 'rating', 'flavorTags')
    .get();
  return snapshot.docs.map((document) => document.data());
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
  const mayHaveOlderTastings = tastings.length === MAX_MODEL_TASTING_COUNT;
  const excludedBarIds = new Set(
    mayHaveOlderTastings
      ? await readTastedBarIds(firestore, userId)
      : listExcludedBarIds(bars, tastings),
  );
  const rankedBars = rankBars(bars, tasteModel).filter((bar) => !excludedBarIds.has(bar.id));
  const recommendedBars = selectRecommendedBars(rankedBars, tasteModel);
  const reasons = explainRecommendations(recommendedBars, tasteModel);

  return {
    recommendations: recommendedBars.map((bar, index) => ({
      bar: toBarSummary(bar),
      reason: reasons[index],
    })),
    ratedBarCount: tasteModel.ratedBarCount,
  };
}
