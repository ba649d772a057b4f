/** Returns the fields of `bar` that lists, shelves and the journal show. */
export function toBarSummary(bar) {
  return {
    id: bar.id,
    name: bar.name,
    makerId: bar.makerId,
    makerName: bar.makerName,
    originIds: bar.originIds,
    origins: bar.origins,
    cocoaPercent: bar.cocoaPercent,
    type: bar.type,
    flavorTags: bar.flavorTags,
    score: bar.score,
    scoreSource: bar.scoreSource && { kind: bar.scoreSource.kind },
    imageUrl: bar.imageUrl,
    status: bar.status,
    createdAt: bar.createdAt,
  };
}
