import { splitWords } from '../../../functions/shared/normalizeText.js';
import { ORIGIN_COUNTRIES, ORIGIN_REGIONS_BY_COUNTRY } from '../../../functions/shared/origins.js';
import { createOrigin } from '../../../functions/src/catalog/catalogIds.js';
import { COUNTRY_SPELLINGS, findCountry } from './countries.js';

/** Other spellings of a curated region, and towns, estates and cooperatives in it. Model-labelled. */
const ALIASES_BY_REGION = {
  'Acul du Nord': ['Pisa'],
  'Alta Verapaz': ['Lanquin', 'Chimelb', 'Asochivite'],
  'Alto Beni': ['Palos Blancos'],
  Anamalai: ['Pollachi'],
  Beni: ['Baures', 'Tranquilidad'],
  Chanthaburi: ['Chantaburi'],
  Cusco: ['Cuzco'],
  Duarte: ['San Francisco de Macoris'],
  Hawaii: ['Oahu', 'Kauai', 'Maui', 'Kona', 'Big Island', 'Hilo', 'Waialua'],
  Huánuco: ['Tingo Maria'],
  Junín: ['Pangoa', 'Satipo', 'Chanchamayo'],
  Kerala: ['Idukki'],
  Kilombero: ['Kokoa Kamili', 'Kakao Kamili', 'Mbingu'],
  Madang: ['Karkar'],
  Matagalpa: ['La Dalia'],
  Morobe: ['Markham Valley'],
  Piura: ['Chulucanas', 'Morropon'],
  Sambirano: ['Ambanja', 'Bejofo', 'Akesson', 'Akessons', 'Ambolikapiky'],
  Soconusco: ['Xoconusco'],
  'South Cotabato': ['Kablon'],
  Tabasco: ['Comalcalco'],
  'Vanua Levu': ['Matasawalevu'],
  Waslala: ['Wasalala'],
};

/** On a label these name the country of manufacture or sale far more often than of the beans. */
const MARKET_COUNTRIES = ['Australia', 'China', 'Taiwan', 'United States'];

/** The padding makes `includes` match whole words only. */
function toPaddedWords(text) {
  return ` ${splitWords(text).join(' ')} `;
}

/** Longest first, so that "DR Congo" is consumed before "Congo". */
const ORIGIN_SPELLINGS = COUNTRY_SPELLINGS.map((spelling) => [
  toPaddedWords(spelling),
  findCountry(spelling),
])
  .filter(
    ([, country]) => ORIGIN_COUNTRIES.includes(country) && !MARKET_COUNTRIES.includes(country),
  )
  // "Grenade" is also French for pomegranate, and "Granada" Spanish.
  .filter(([phrase]) => !/^ (grenade|granada) $/.test(phrase))
  .sort(([first], [second]) => second.length - first.length);

/** Returns the curated region of `country` that `text` names first, or null. */
function findRegion(country, text) {
  const words = toPaddedWords(text);
  const mentions = (ORIGIN_REGIONS_BY_COUNTRY[country] ?? []).flatMap((region) =>
    [region, ...(ALIASES_BY_REGION[region] ?? [])]
      .map((spelling) => ({ region, index: words.indexOf(toPaddedWords(spelling)) }))
      .filter(({ index }) => index >= 0),
  );
  return mentions.sort((first, second) => first.index - second.index)[0]?.region ?? null;
}

/** Returns the origin in the country `countryText` and the region in `regionText`, or null. */
export function resolveOrigin(countryText, regionText) {
  const country = findCountry(countryText);
  return country && createOrigin(country, findRegion(country, `${regionText} ${countryText}`));
}

/** Returns an origin for each cacao-producing country that `text` names, in alphabetical order. */
export function findOriginsInText(text) {
  let words = toPaddedWords(text);
  const countries = new Set();
  for (const [phrase, country] of ORIGIN_SPELLINGS) {
    if (!words.includes(phrase)) continue;
    countries.add(country);
    words = words.replaceAll(phrase, ' ');
  }
  return [...countries].sort().map((country) => createOrigin(country, findRegion(country, text)));
}
