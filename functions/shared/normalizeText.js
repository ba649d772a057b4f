/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS = { ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };

/** Returns `text` in lower case without accents or apostrophes, for comparison. */
export function normalizeText(text) {
  return text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øßæœłđðı]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Returns the normalized runs of letters and digits in `text`. */
export function splitWords(text) {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
