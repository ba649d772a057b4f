const SORT_VALUE_GETTERS = {
  date: (row) => Date.parse(row.date),
  rating: (row) => row.latestTasting?.rating ?? null,
  score: (row) => row.bar.score,
  cocoaPercent: (row) => row.bar.cocoaPercent,
};

/** Returns sorted `rows`. Rows without the value come last, and equal rows are newest first. */
export function sortCollectionRows(rows, { field, isAscending }) {
  const direction = isAscending ? 1 : -1;
  return rows
    .map((row) => {
      const value = SORT_VALUE_GETTERS[field](row);
      const rank = value === null ? Number.MAX_SAFE_INTEGER : direction * value;
      return { row, rank, dateMs: Date.parse(row.date) };
    })
    .sort((left, right) => left.rank - right.rank || right.dateMs - left.dateMs)
    .map(({ row }) => row);
}
