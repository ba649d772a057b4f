import { GLOSSARY } from './glossary/glossary.js';
import { tokenizeIngredientText } from './tokenizeIngredientText.js';

/** Words that contain a stem but are unrelated to it ("Genuss" contains "nuss"). */
const UNRELATED_STEMS = ['genuss', 'rahmen', 'butterfly', 'butternut', 'thistle', 'wheatgrass'];

let glossaryIndex = null;

function splitList(list) {
  return list ? list.split(/,\s+/) : [];
}

function addPhrase(rootNode, tokens, entry) {
  let node = rootNode;
  for (const token of tokens) {
    if (!node.children.has(token)) node.children.set(token, { entry: null, children: new Map() });
    node = node.children.get(token);
  }
  node.entry = entry;
}

function buildGlossaryIndex() {
  const phraseTrie = { entry: null, children: new Map() };
  const vocabulary = new Set();
  const entriesByStem = new Map(UNRELATED_STEMS.map((stem) => [stem, null]));
  for (const entry of GLOSSARY) {
    for (const tokens of splitList(entry.terms).map(tokenizeIngredientText)) {
      addPhrase(phraseTrie, tokens, entry);
      tokens.forEach((token) => vocabulary.add(token));
    }
    splitList(entry.stems).forEach((stem) => entriesByStem.set(stem, entry));
  }
  const stems = [...entriesByStem.keys()].sort((first, second) => second.length - first.length);
  return { phraseTrie, vocabulary, entriesByStem, stemPattern: new RegExp(stems.join('|'), 'g') };
}

/** The index is built on first use, so that importing it adds nothing to a cold start. */
export function getGlossaryIndex() {
  glossaryIndex ??= buildGlossaryIndex();
  return glossaryIndex;
}
