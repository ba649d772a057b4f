import isoCountries from 'i18n-iso-countries';

import { splitWords } from '../../../functions/shared/normalizeText.js';

const COUNTRY_CODES = Object.keys(isoCountries.getAlpha2Codes());
const LANGUAGES = ['fr', 'it', 'de', 'es', 'nl', 'pt', 'en'];

/** The names that shoppers use, where the ISO name is longer or differs. */
const DISPLAY_NAMES_BY_CODE = {
  CD: 'DR Congo',
  CG: 'Congo',
  CI: "Côte d'Ivoire",
  CN: 'China',
  RE: 'Réunion',
  RU: 'Russia',
  ST: 'São Tomé and Príncipe',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

/** Typos, abbreviations, adjectives and parts of countries that occur in the sources. */
const ALIASES_BY_CODE = {
  BO: ['Bolivian'],
  CD: ['DRC'],
  CO: ['Colombian', 'Columbia'],
  DO: ['Dom Rep', 'Domin Rep', 'Dominican', 'Saint Domingue', 'Santo Domingo'],
  EC: ['Ecuadorian', 'Equador', 'Equator'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  ID: ['Java', 'Sulawesi', 'Sumatra'],
  LC: ['St Lucia'],
  MM: ['Burma'],
  NI: ['Nicaraqua'],
  PE: ['Peruvian'],
  PG: ['PNG', 'Papouasie', 'Papua New G'],
  ST: ['Sao Tome', 'Principe', 'Sao Tome & Principe'],
  TT: ['Trinidad', 'Tobago', 'Trinidad & Tobago'],
  VC: ['St Vincent Grenadines'],
  VN: ['Viet Nam'],
};

function getDisplayName(code) {
  return DISPLAY_NAMES_BY_CODE[code] ?? isoCountries.getName(code, 'en');
}

function listSpellings(code) {
  const isoNames = LANGUAGES.flatMap(
    (language) => isoCountries.getName(code, language, { select: 'all' }) ?? [],
  );
  return [...isoNames, getDisplayName(code), ...(ALIASES_BY_CODE[code] ?? [])];
}

/** Display names are last, so they win where ISO gives two countries one name, as with "Congo". */
const COUNTRIES_BY_KEY = new Map(
  [
    ...COUNTRY_CODES.flatMap((code) => listSpellings(code).map((spelling) => [spelling, code])),
    ...Object.entries(DISPLAY_NAMES_BY_CODE).map(([code, name]) => [name, code]),
  ].map(([spelling, code]) => [splitWords(spelling).join(''), getDisplayName(code)]),
);

/** Every spelling that `findCountry` knows. */
export const COUNTRY_SPELLINGS = COUNTRY_CODES.flatMap(listSpellings);

/** Returns the English name of the country that `text` spells, or null. */
export function findCountry(text) {
  return COUNTRIES_BY_KEY.get(splitWords(text).join('')) ?? null;
}
