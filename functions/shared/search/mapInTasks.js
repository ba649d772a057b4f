/** Like `items.map`, but yields to the event loop after each `itemsPerTask` items. */
export async function mapInTasks(items, itemsPerTask, mapItem) {
  const results = [];
  for (const item of items) {
    if (results.length > 0 && results.length % itemsPerTask === 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    results.push(mapItem(item));
  }
  return results;
}
