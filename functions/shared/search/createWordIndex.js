import SearchableMap from 'minisearch/SearchableMap';

import { splitWords } from '../normalizeText.js';
import { mapInTasks } from './mapInTasks.js';

export const FIELD_WEIGHTS = {
  ingredient: 0.3,
  flavor: 0.5,
  translatedName: 0.6,
  origin: 0.7,
  name: 0.8,
  title: 1,
  maker: 1,
};

/** An update yields to the event loop after this many bars, so that it never delays a scan. */
const BARS_PER_TASK = 200;

/** The title is the name up to its first comma; the rest is often a farm, batch or year. */
function createDocument(bar) {
  const splitName = (name) => splitWords(name.replace(/[\d.,]+\s*%/g, ' '));
  const nameWords = splitName(bar.name);
  return {
    bar,
    makerWords: splitWords(bar.makerName ?? ''),
    countryWords: splitWords(bar.origins[0]?.country ?? ''),
    nameWords,
    titleWords: nameWords.slice(0, splitName(bar.name.split(/,\s/)[0]).length),
  };
}

/** Returns a map from each word of `document` to the weight of its most important field. */
function weighWords({ bar, makerWords, nameWords, titleWords }) {
  const originNames = bar.origins.flatMap(({ country, region }) => [country, region]);
  const wordsByField = {
    ingredient: bar.ingredientWords.split(' '),
    flavor: splitWords([...bar.flavorNotes, ...bar.flavorTags].join(' ')),
    translatedName: bar.translatedNameWords.split(' '),
    origin: splitWords(originNames.join(' ')),
    name: nameWords,
    title: titleWords,
    maker: makerWords,
  };
  const weights = new Map();
  for (const [field, words] of Object.entries(wordsByField)) {
    for (const word of words) weights.set(word, FIELD_WEIGHTS[field]);
  }
  weights.delete('');
  return weights;
}

/**
 * Returns an inverted index of searchable bars. `postings` maps a word to a map from document to
 * field weight. It is MiniSearch's radix tree, which provides the prefix and fuzzy lookups.
 */
export function createWordIndex() {
  const postings = new SearchableMap();
  const documents = new Map();
  let indexedBars = null;

  function addBar(bar) {
    const document = createDocument(bar);
    for (const [word, weight] of weighWords(document)) {
      postings.fetch(word, () => new Map()).set(document, weight);
    }
    documents.set(bar, document);
  }

  function removeBar(bar) {
    const document = documents.get(bar);
    for (const word of weighWords(document).keys()) {
      postings.get(word).delete(document);
      if (postings.get(word).size === 0) postings.delete(word);
    }
    documents.delete(bar);
  }

  /** Indexes exactly `bars`. A bar that is the same object as in the last update costs nothing. */
  async function update(bars) {
    if (bars === indexedBars) return;
    const currentBars = new Set(bars);
    const removedBars = [...documents.keys()].filter((bar) => !currentBars.has(bar));
    const addedBars = bars.filter((bar) => !documents.has(bar));
    await mapInTasks(removedBars, BARS_PER_TASK, removeBar);
    await mapInTasks(addedBars, BARS_PER_TASK, addBar);
    indexedBars = bars;
  }

  return { postings, documents, update };
}
