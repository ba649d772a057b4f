/** Misspelled words of the reviews, in lower case. Model-labelled. */
const CORRECTIONS = new Map([
  ['carribean', 'caribbean'],
  ['cinamon', 'cinnamon'],
  ['fudgey', 'fudgy'],
  ['inbs', 'nibs'],
  ['kerla', 'kerala'],
  ['smokey', 'smoky'],
  ['spicey', 'spicy'],
]);

/** Returns `text` with each misspelled word replaced by its correction, in lower case. */
export function correctSpelling(text) {
  return text.replace(/\p{L}+/gu, (word) => CORRECTIONS.get(word.toLowerCase()) ?? word);
}
