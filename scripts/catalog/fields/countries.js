import isoCountries from 'i18n-iso-countries';

import { splitWords } from '../../../functions/shared/normalizeText.js';

const LANGUAGES = ['fr', 'it', 'de', 'es', 'nl', 'pt', 'en'];

/** The names that shoppers use, where the ISO name is longer or differs. */
const DISPLAY_NAMES_BY_CODE = {
  CD: 'DR Congo',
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
  CD: ['DR Congo', 'DRC'],
  CO: ['Colombian', 'Columbia'],
  DO: ['Dom Rep', 'Domin Rep', 'Dominican', 'Saint Domingue', 'Santo Domingo'],
  EC: ['Ecuadorian', 'Equador'],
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

/** Every `[spelling, country]` pair, with the country's English display name. */
export const COUNTRY_SPELLINGS = Object.keys(isoCountries.getAlpha2Codes()).flatMap((code) =>
  listSpellings(code).map((spelling) => [spelling, getDisplayName(code)]),
);

const COUNTRIES_BY_KEY = new Map(
  COUNTRY_SPELLINGS.map(([spelling, country]) => [splitWords(spelling).join(''), country]),
);

/** Returns the English name of the country that `text` spells, or null. */
export function findCountry(text) {
  return COUNTRIES_BY_KEY.get(splitWords(text).join('')) ?? null;
}
