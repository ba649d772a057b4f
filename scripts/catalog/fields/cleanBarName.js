import { splitWords } from '../../../functions/shared/normalizeText.js';
import { parseCocoaPercent } from './parseNumbers.js';
import { toTitleCase } from './toTitleCase.js';

const COCOA = '(?:cacao|cocoa|kakao)(?: solids| content)?';
const COCOA_PERCENT_PATTERN = new RegExp(
  `(?:(?<!(?:de|di|of) )${COCOA}[ :]*)?(?: (?:à|a|al|au|con|with|avec) )?(?:min\\.? )?(?<![\\d.,])(\\d{2,3}(?:[.,]\\d+)?) ?(?:%|(?= (?:de |di )?${COCOA}))(?: ?(?:min(?:imum)?\\.? )?(?:de |di |of )?${COCOA}(?! (?:nibs|butter|beans)))?(?: min(?:imum|imo)?\\b\\.?)?`,
  'giu',
);
/** "Tablette de chocolat noir" and "Dark chocolate bar" say what every entry of the catalog is. */
const BAR_NOUN_PATTERN =
  /^(?:\d+ )?(?:tablettes?|tab|tavoletta|tableta|barre(?= (?:de )?chocolat))\b\.? ?(?:(?:de|di|au) )?|(?<=chocolate) bars?\b/gi;
const EDGE_PATTERN =
  /^(?:[\s,.:;?|•/&+–-]| (?:de|di|by) )+|(?:[\s,.:;|•/&+–-]| (?:de|di|à|a|al|au|by|con|with|et))+$/giu;

/** Removes each run of words that spells `makerName`, with a possessive "s" if it has one. */
function removeMakerName(text, makerName) {
  const makerKey = splitWords(makerName).join('');
  const words = [...text.matchAll(/[\p{L}\p{N}'’]+/gu)];
  for (const [startIndex, firstWord] of words.entries()) {
    let key = '';
    for (const word of words.slice(startIndex)) {
      key += splitWords(word[0]).join('');
      if (key === makerKey || key === `${makerKey}s`) {
        const remainder = text.slice(0, firstWord.index) + text.slice(word.index + word[0].length);
        return removeMakerName(remainder, makerName);
      }
      if (!makerKey.startsWith(key)) break;
    }
  }
  return text;
}

function removeCocoaPercent(text, cocoaPercent) {
  return text.replace(COCOA_PERCENT_PATTERN, (phrase, percentText) =>
    parseCocoaPercent(percentText) === cocoaPercent ? ' ' : phrase,
  );
}

function cleanPunctuation(text) {
  return text
    .replace(/\(\W*\)/g, ' ')
    .replace(/\bw\/ ?/gi, 'with ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=^| )(\p{L}{4,}) \1(?= |$)/giu, '$1')
    .replace(/ ?([,:–-])(?: ?[,–-])+ /g, '$1 ')
    .replace(/ (?=[,.)])|(?<=\() /g, '')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(EDGE_PATTERN, '');
}

/** In "Hershey's with Skor" the maker's name is part of the phrase. */
function isFragment(text) {
  return /^\W*(with|avec|aux?|con|mit) /i.test(text);
}

/**
 * Returns a name in title case without what a bar's card shows anyway (maker, cocoa percentage).
 * Returns '' if nothing else is in it.
 */
export function cleanBarName(text, { makerName, cocoaPercent }) {
  const withoutMaker = removeMakerName(text, makerName);
  const name = removeCocoaPercent(isFragment(withoutMaker) ? text : withoutMaker, cocoaPercent);
  return toTitleCase(cleanPunctuation(cleanPunctuation(name).replace(BAR_NOUN_PATTERN, '')));
}
