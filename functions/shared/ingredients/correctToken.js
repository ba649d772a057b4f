/** Misreading one of these changes an allergen line: "beurre de caca" would be dairy butter. */
const CRITICAL_WORDS = [
  'cacao',
  'hazelnut',
  'noisette',
  'nocciole',
  'almond',
  'amande',
  'peanut',
  'arachide',
  'lactose',
  'lactoserum',
  'lecithin',
];

/** Returns a pattern for `word` with one letter replaced, removed or inserted. */
function createOneEditPattern(word) {
  const variants = [...word].flatMap((letter, index) => [
    `${word.slice(0, index)}.?${word.slice(index + 1)}`,
    `${word.slice(0, index)}${letter}.${word.slice(index + 1)}`,
  ]);
  return new RegExp(`^(?:${variants.join('|')})$`);
}

const ONE_EDIT_PATTERNS = CRITICAL_WORDS.map(createOneEditPattern);

/** Returns the word of `vocabulary` that OCR misread as `token`, or `token` itself. */
export function correctToken(token, vocabulary) {
  if (token.length < 4 || vocabulary.has(token)) return token;
  // OCR reads the footnote marks † and ° as trailing letters: "cocoa buttertt".
  const unmarkedWord = [token.replace(/[to]$/, ''), token.replace(/tt$/, '')].find(
    (word) => word.length > 3 && vocabulary.has(word),
  );
  if (unmarkedWord) return unmarkedWord;
  return CRITICAL_WORDS.find((word, index) => ONE_EDIT_PATTERNS[index].test(token)) ?? token;
}
