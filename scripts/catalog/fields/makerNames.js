import { splitWords } from '../../../functions/shared/normalizeText.js';
import { KNOWN_MAKERS_BY_COUNTRY, PARENT_COMPANIES } from './knownMakers.js';
import { toTitleCase } from './toTitleCase.js';

const PLACEHOLDER_PATTERN = /^(unknown|none|n a|sans marque|no brand|inconnue?|hot chocolate)$/;
const GENERIC_PREFIX_PATTERN =
  /^(the |(la )?chocolaterie |chocolat(e|es|s)? (?!(du|de|des|from|con|by) ))/;
const GENERIC_SUFFIX_PATTERN =
  /( (chocolat(e|es|s|ier|emaker)?|chokolade|csokolade|makers|factory|works|small batch|artisan(?= choc)|craft(?= choc)|organic(?= choc)|company|co|inc|ltd|llc|gmbh|ag|sa|sas|spa))+$/;
const LEGAL_SUFFIX_PATTERN = /,? (inc|ltd|llc|gmbh|ag|sas)\.?$/i;

/** Returns a key that the spellings of one maker share: "The Hershey Company", "Hershey's". */
export function createMakerKey(makerName) {
  const words = splitWords(makerName)
    .filter((word) => !['and', 'et'].includes(word))
    .join(' ');
  const distinctWords = words
    .replace(GENERIC_SUFFIX_PATTERN, '')
    .replace(GENERIC_PREFIX_PATTERN, '');
  return distinctWords.replaceAll(' ', '').replace(/(?<=.{4})s$/, '');
}

const PARENT_COMPANY_KEYS = new Set(PARENT_COMPANIES.map(createMakerKey));
const KNOWN_MAKERS_BY_KEY = new Map(
  Object.entries(KNOWN_MAKERS_BY_COUNTRY).flatMap(([country, makers]) =>
    makers.flatMap((maker) => {
      const spellings = maker.split(' = ');
      return spellings.map((spelling) => [
        createMakerKey(spelling),
        { name: spellings[0], country },
      ]);
    }),
  ),
);

/** Returns `{ name, country }` of the well-known maker that `makerName` spells, or null. */
export function findKnownMaker(makerName) {
  return KNOWN_MAKERS_BY_KEY.get(createMakerKey(makerName)) ?? null;
}

/** Returns the brand in "Brand (Manufacturer)" or "Brand aka Former name"; '' for a placeholder. */
export function cleanMakerName(text) {
  const name = text
    .replace(/ aka .*|•.*|[\p{Extended_Pictographic}\p{Regional_Indicator}\ufe0f]/gu, '')
    .replace(/ ?\([^)]*\)?/g, '')
    .replace(/^(.+), The$/, 'The $1')
    .replace(/ +/g, ' ')
    .replace(' !', '!')
    .trim()
    .replace(LEGAL_SUFFIX_PATTERN, '');
  const words = splitWords(name).join(' ');
  if (words === '' || PLACEHOLDER_PATTERN.test(words)) return '';
  return findKnownMaker(name)?.name ?? name;
}

/** Open Food Facts has brands in lower case, in capitals, and as tags such as "raw-halo". */
function formatBrand(brand) {
  if (findKnownMaker(brand) || /^\p{Lu}{2,3}$/u.test(brand)) return brand;
  const isTag = brand === brand.toLowerCase();
  return toTitleCase(isTag ? brand.replace(/-s\b/g, "'s").replaceAll('-', ' ').trim() : brand);
}

/** Returns the maker among the comma-separated `brands` of an Open Food Facts product, or ''. */
export function selectBrand(brands) {
  const names = brands.split(',').map(cleanMakerName).filter(Boolean);
  const brand = names.find((name) => !PARENT_COMPANY_KEYS.has(createMakerKey(name))) ?? names[0];
  return brand ? formatBrand(brand) : '';
}
