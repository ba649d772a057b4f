import { correctSpelling } from './correctSpelling.js';
import { toTitleCase } from './toTitleCase.js';

/** The reviewer's abbreviations. */
const REPLACEMENTS = [
  [/,? w\/ ?/g, ' with '],
  [/\b(?:b\.|batch) ?#?(?=[\dA-Z])/gi, 'Batch '],
  [/\blot ?# ?/gi, 'Lot '],
  [/,? ?\(also [^)]*\)/g, ''],
  [/(?<=\d )h\./gi, 'Harvest'],
  [/(?<=\dhr )c\./g, 'Conche'],
  [/(?<=^|, )H\. /g, 'Hacienda '],
  [/(?<=Duarte )P\.|\bProv\./g, 'Province'],
  [/(?<=\p{Ll} )P\.(?=,|$| with)/gu, 'Plantation'],
  [/(?<=\p{Ll} )E\.?(?=,|$| with)/gu, 'Estate'],
  [/(?<=\p{Ll} )V\.(?=,|$)/gu, 'Valley'],
  [/(?<=\p{Ll} )R\.(?=,|$)/gu, 'River'],
  [/(?<=\p{Ll} )D\.(?=,|$)/gu, 'District'],
  [/\bMtn\b\.?/g, 'Mountain'],
  [/\bDom(?:in)?\. ?Rep\b\.?|\bD\.R\./g, 'Dominican Republic'],
  [/\bMad\b\.?(?=[,;]|$)/g, 'Madagascar'],
  [/\bVen\b\.?(?=[,;)]|$)/g, 'Venezuela'],
  [/\bGuat\./g, 'Guatemala'],
  [/(?<= )Ed\.?(?=,|$)/gi, 'Edition'],
  // A numbered recipe is followed by codes for its roast and conche, as in "#212, LR, SC".
  [/(?<=#\d+), [LMD]R[ ,-]+[SML0-]C\b|, [LMD]R-[SML]C(?=, #)/g, ''],
  [/ ?[,;] ?/g, ', '],
  [/"/g, ''],
  [/ \)/g, ')'],
];

/** Returns the name of a Flavors of Cacao row with its abbreviations expanded, in title case. */
export function cleanReviewName(text) {
  const name = REPLACEMENTS.reduce(
    (partialName, [pattern, replacement]) => partialName.replace(pattern, replacement),
    correctSpelling(text),
  );
  return toTitleCase(name.trim(), { keepsAcronyms: true });
}
