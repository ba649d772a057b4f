const FORMAT_ORDER = ['curator', 'review', 'product', 'link'];

function countFacts(record) {
  const facts = [record.barcodes?.length, record.ingredients?.length, record.nutrition];
  return facts.filter(Boolean).length;
}

/** Orders records by trust: format, then the latest tasting, then the most complete. */
export function compareRecords(first, second) {
  return (
    FORMAT_ORDER.indexOf(first.format) - FORMAT_ORDER.indexOf(second.format) ||
    (second.expertTasting?.year ?? 0) - (first.expertTasting?.year ?? 0) ||
    countFacts(second) - countFacts(first) ||
    Number(first.key > second.key) - Number(first.key < second.key)
  );
}
