/** Returns the first `count` of `items` in the order of `compare`, without sorting the others. */
export function selectFirstItems(items, count, compare) {
  let selectedItems = [];
  let lastKeptItem = null;
  for (const item of items) {
    if (lastKeptItem !== null && compare(item, lastKeptItem) > 0) continue;
    selectedItems.push(item);
    if (selectedItems.length === 2 * count) {
      selectedItems = selectedItems.sort(compare).slice(0, count);
      lastKeptItem = selectedItems.at(-1);
    }
  }
  return selectedItems.sort(compare).slice(0, count);
}
