import { FLAVOR_TAGS } from './flavorTags.js';
import { splitWords } from './normalizeText.js';

export const MAX_FLAVOR_INTENSITY = 5;
const MAX_WHEEL_FLAVOR_COUNT = 8;
const LEADING_INTENSITY = 4;
const DEFAULT_INTENSITY = 3;

/** In order of precedence: "less intense" and "very mild" are both mild. */
const INTENSITY_MODIFIERS = [
  { intensity: 1, pattern: /\b(hints?|faint|trace|touch|barely)\b/ },
  {
    intensity: 2,
    pattern:
      /\b(mild(ly)?|slight(ly)?|sl|light(ly)?|subtle|delicate|gentle|muted|subdued|low|less|some|undertones?)\b/,
  },
  {
    intensity: MAX_FLAVOR_INTENSITY,
    pattern:
      /\b(strong(ly)?|intense(ly)?|very|too|overly|bold|heavy|deep|high(ly)?|pronounced|powerful|dominant|dominates?)\b/,
  },
];

const CLAUSE_SEPARATOR_PATTERN = /[,;.&/+]|\b(?:and|with|then|but)\b/i;
const NEGATION_PATTERN = /\b(no|not|non|never|without|lacks?|lacking)\b.*|\w+ free\b/g;

/** Phrases that would otherwise match the tag of one of their words. Null matches no tag. */
const PHRASE_OVERRIDES = {
  'cocoa butter': null,
  'peanut butter': 'peanut',
  'nut butter': 'nutty',
  'coconut milk': 'coconut',
  'bell pepper': 'vegetal',
  'green pepper': 'vegetal',
  'chili pepper': 'chili',
  'passion fruit': 'tropical_fruit',
  bitterness: 'bitter',
  sweetness: 'sweet',
  sourness: 'tart',
};

const tagKeysByPhrase = new Map([
  ...FLAVOR_TAGS.flatMap(({ key, label, aliases }) =>
    [label.toLowerCase(), ...aliases].map((phrase) => [phrase, key]),
  ),
  ...Object.entries(PHRASE_OVERRIDES),
]);

const phrases = [...tagKeysByPhrase.keys()].sort((first, second) => second.length - first.length);
const PHRASE_PATTERN = new RegExp(`\\b(${phrases.join('|')})[sy]?\\b`, 'g');

function findClauseMentions(clause) {
  const text = splitWords(clause).join(' ').replace(NEGATION_PATTERN, '');
  const modifier = INTENSITY_MODIFIERS.find(({ pattern }) => pattern.test(text));
  return [...text.matchAll(PHRASE_PATTERN)]
    .map(([, phrase]) => ({ tag: tagKeysByPhrase.get(phrase), intensity: modifier?.intensity }))
    .filter((mention) => mention.tag);
}

function findMentions(flavorNotes) {
  return flavorNotes
    .flatMap((note) => note.split(CLAUSE_SEPARATOR_PATTERN))
    .flatMap(findClauseMentions);
}

/** Returns the keys of the flavor tags that `flavorNotes` name and do not negate, in order. */
export function findFlavorTags(flavorNotes) {
  return [...new Set(findMentions(flavorNotes).map((mention) => mention.tag))];
}

/** Returns `{ tag, intensity }` for the flavors that `flavorNotes` name, strongest first. */
export function estimateFlavorWheel(flavorNotes) {
  const intensitiesByTag = new Map();
  findMentions(flavorNotes).forEach((mention, index) => {
    const intensity = mention.intensity ?? (index === 0 ? LEADING_INTENSITY : DEFAULT_INTENSITY);
    intensitiesByTag.set(mention.tag, Math.max(intensity, intensitiesByTag.get(mention.tag) ?? 0));
  });
  return [...intensitiesByTag]
    .map(([tag, intensity]) => ({ tag, intensity }))
    .sort((first, second) => second.intensity - first.intensity)
    .slice(0, MAX_WHEEL_FLAVOR_COUNT);
}
