/** Articles, prepositions and conjunctions of the catalog's languages. */
const MINOR_WORDS = new Set(
  'a à ai al all alla alle and au aux avec by com con da de dei del della des di do du e en et for from im in la le les met mit of on or ou par para pour sans senza sin sur the und with y'.split(
    ' ',
  ),
);
const CLAUSE_START_PATTERN = /([,:(] ?| [–-] )$/;
const ARTICLE_PATTERN = /^(a|la|les?|the|l['’].*)$/i;
const ELISION_PATTERN = /^(d|l|all|dell)(['’])(\p{L}.*)$/iu;
/** Shorter words in capitals are taken for acronyms when the text also has lower case. */
const MIN_SHOUTED_WORD_LENGTH = 4;

function capitalize(word) {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function formatWord(word, { isFirst, isTextUpperCase, keepsAcronyms }) {
  const lowerCaseWord = word.toLowerCase();
  const isInitial = word.length === 1 && word !== lowerCaseWord && keepsAcronyms;
  if (!isFirst && !isInitial && MINOR_WORDS.has(lowerCaseWord)) return lowerCaseWord;

  const elision = ELISION_PATTERN.exec(lowerCaseWord);
  if (elision) {
    const [, article, apostrophe, noun] = elision;
    return (isFirst ? capitalize(article) : article) + apostrophe + capitalize(noun);
  }
  const isShouted =
    word === word.toUpperCase() &&
    !keepsAcronyms &&
    (isTextUpperCase || word.length >= MIN_SHOUTED_WORD_LENGTH || lowerCaseWord === 'bio');
  return capitalize(isShouted ? lowerCaseWord : word);
}

/** Returns `text` in title case. `keepsAcronyms` leaves every word in capitals as it is. */
export function toTitleCase(text, { keepsAcronyms = false } = {}) {
  const isTextUpperCase = text === text.toUpperCase();
  return text.replace(/(?<![\p{L}\d]|\bco-)\p{L}[\p{L}\p{M}'’]*/giu, (word, offset) => {
    const precedingText = text.slice(0, offset);
    // "Matagalpa, La Dalia" starts a proper name after the comma; "Noir, aux Amandes" does not.
    const isFirst =
      offset === 0 || (CLAUSE_START_PATTERN.test(precedingText) && ARTICLE_PATTERN.test(word));
    return formatWord(word, { isFirst, isTextUpperCase, keepsAcronyms });
  });
}
