import { normalizeText } from '../normalizeText.js';

/** Stands for punctuation. No phrase spans it, so "cocoa, butter" is not cocoa butter. */
const BOUNDARY_TOKEN = ',';

const IGNORED_WORDS = new Set(
  'a al au aux con d de del della des di du en in l la le of organic bio pur pure'.split(' '),
);

const SPELLINGS = {
  cacao: 'cocoa kakao cacau cocao coca cacoa',
  flavor: 'flavour flavoring flavouring arome aroma aromi aromen saborizante aromatizante',
  lecithin: 'lecithine lecitina lecitine lecitin lecithina lezithin',
  soy: 'soya soja soia',
};

const canonicalWords = new Map(
  Object.entries(SPELLINGS).flatMap(([canonicalWord, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, canonicalWord]),
  ),
);

function toToken(word) {
  if (!/^[a-z]/.test(word)) return BOUNDARY_TOKEN;
  const singularWord = word.length > 3 ? word.replace(/ies$/, 'y').replace(/([^s])s$/, '$1') : word;
  return canonicalWords.get(singularWord) ?? singularWord;
}

/** Returns the words of `text` in the singular and one spelling, without prepositions. */
export function tokenizeIngredientText(text) {
  const normalizedText = normalizeText(text.replace(/['’‘ʼ`´ºª™]/g, ' ')).replace(
    /\be[ -](?=\d{3})/g,
    'e',
  );
  const words = normalizedText.match(/\be\d{3,4}|[a-z]+|[,;:.()[\]{}/&•|]|\s[-–]\s/g) ?? [];
  return words.filter((word) => !IGNORED_WORDS.has(word)).map(toToken);
}
