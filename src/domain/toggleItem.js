/** Returns `items` without `item` if it is included, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
