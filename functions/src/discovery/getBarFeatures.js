import { FLAVOR_FAMILY_LABELS, getFlavorTag } from '../../shared/flavorTags.js';
import { findGlossaryEntries } from '../../shared/ingredients/findGlossaryEntries.js';
import { FLAVORING_ENTRIES } from '../../shared/ingredients/glossary/flavoringEntries.js';
import { FRUIT_ENTRIES } from '../../shared/ingredients/glossary/fruitEntries.js';
import { NUT_ENTRIES } from '../../shared/ingredients/glossary/nutEntries.js';
import { memoizeByReference } from '../../shared/memoizeByReference.js';

const INCLUSION_ENTRIES = new Set([...NUT_ENTRIES, ...FRUIT_ENTRIES, ...FLAVORING_ENTRIES]);

/** Equal features are the same object, so sets and maps can compare them by reference. */
const featuresById = new Map();

function getFeature(kind, label) {
  const id = `${kind}:${label}`;
  if (!featuresById.has(id)) featuresById.set(id, { kind, label });
  return featuresById.get(id);
}

/** An inclusion is an ingredient that the name of the bar also announces. */
function findInclusions({ name, ingredientWords }) {
  const namedEntries = findGlossaryEntries(name).filter((entry) => INCLUSION_ENTRIES.has(entry));
  if (namedEntries.length === 0) return [];
  const ingredientEntries = findGlossaryEntries(ingredientWords);
  return namedEntries.filter((entry) => ingredientEntries.includes(entry));
}

export function getFlavorFeatures(flavorTags) {
  return flavorTags.map(getFlavorTag).flatMap(({ label, family }) => {
    const flavorFeature = getFeature('flavor', label);
    // The flavors of this family have nothing in common.
    if (family === 'other') return [flavorFeature];
    return [flavorFeature, getFeature('family', FLAVOR_FAMILY_LABELS[family])];
  });
}

/** Returns the distinct `{ kind, label }` features of a bar of the catalog index. */
export const getBarFeatures = memoizeByReference((bar) => [
  ...new Set([
    ...findInclusions(bar).map((entry) => getFeature('inclusion', entry.name)),
    ...getFlavorFeatures(bar.flavorTags),
    ...bar.origins.map((origin) => getFeature('country', origin.country)),
    ...(bar.makerName ? [getFeature('maker', bar.makerName)] : []),
    getFeature('type', bar.type),
  ]),
]);
