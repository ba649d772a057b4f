export const MAKER_FIELDS = ['makerId', 'makerName', 'makerCountry'];

const SINGLE_VALUE_FIELDS = [
  'cocoaPercent',
  'origins',
  'ingredients',
  'allergenStatement',
  'flavorNotes',
  'nutrition',
  'imageUrl',
  'expertTasting',
  'scoreOverride',
  'curatedFlavorWheel',
];

/** The lists that a merge concatenates, each with the function that identifies an item. */
const ITEM_KEY_FUNCTIONS = {
  barcodes: (gtin) => gtin,
  awards: ({ name, year, level }) => JSON.stringify([name, year, level]),
  sources: ({ name, url }) => JSON.stringify([name, url]),
};

function isAbsent(value) {
  return value === null || value.length === 0;
}

function findExtendedLists(duplicate, survivor) {
  return Object.entries(ITEM_KEY_FUNCTIONS).flatMap(([field, getKey]) => {
    const knownKeys = new Set(survivor[field].map(getKey));
    const newItems = duplicate[field].filter((item) => !knownKeys.has(getKey(item)));
    return newItems.length > 0 ? [[field, [...survivor[field], ...newItems]]] : [];
  });
}

/** Returns the facts of `survivor` that change when `duplicate` is merged into it. */
export function findInheritedFacts(duplicate, survivor) {
  const isInherited = (field) => isAbsent(survivor[field]) && !isAbsent(duplicate[field]);
  const fields = [
    ...(isInherited('makerId') ? MAKER_FIELDS : []),
    ...SINGLE_VALUE_FIELDS.filter(isInherited),
  ];
  return Object.fromEntries([
    ...fields.map((field) => [field, duplicate[field]]),
    ...findExtendedLists(duplicate, survivor),
  ]);
}
