import { findCountry } from '../fields/countries.js';
import { resolveOrigin } from '../fields/origins.js';
import { parseGtin } from '../fields/parseGtin.js';
import { parseCocoaPercent, parseDecimal } from '../fields/parseNumbers.js';

const AWARD_PATTERN = /^(?<name>.+?)\s*\/\s*(?<year>(?:19|20)\d\d)\s*(?:\/\s*(?<level>.*))?$/;
/** What a spreadsheet leaves of a barcode after "8.93851E+12"; 1 in 10 has a valid check digit. */
const ROUNDED_BARCODE_PATTERN = /^[1-9]\d{5}0{6,}$/;
/** A line break, or a semicolon that is not followed by an unmatched closing parenthesis. */
const LIST_SEPARATOR_PATTERN = /\n|;(?![^()]*\))/;

export function splitList(text) {
  return text
    .split(LIST_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseUnroundedGtin(text) {
  return ROUNDED_BARCODE_PATTERN.test(text) ? null : parseGtin(text).gtin;
}

function parseOrigin(text, reportWarning) {
  const [countryText, ...regionTexts] = text.split('/');
  const regionText = regionTexts.join(' ').trim();
  const origin = resolveOrigin(countryText, regionText);
  if (origin && regionText && !origin.region) {
    reportWarning(`ignored the region "${regionText}", which is not listed for ${origin.country}`);
  }
  return origin;
}

function parseAward(text) {
  const groups = AWARD_PATTERN.exec(text)?.groups;
  return groups
    ? { name: groups.name, year: Number(groups.year), level: groups.level || null }
    : null;
}

function parseScore(text) {
  const score = parseDecimal(text);
  return Number.isInteger(score) && score >= 0 && score <= 100 ? score : null;
}

const PARSERS_BY_COLUMN = {
  barcodes: [parseUnroundedGtin, 'a GTIN with all its digits; format the column as text'],
  maker_country: [findCountry, 'a country name'],
  origins: [parseOrigin, '"Country" or "Country / Region", separated by ";"'],
  cocoa_percent: [parseCocoaPercent, 'a percentage above 1 and at most 100'],
  awards: [parseAward, '"Name / Year / Level"'],
  score: [parseScore, 'an integer from 0 to 100'],
};

/** Returns the facts in the cells of `row` that have a syntax. An invalid value is left out. */
export function parseCuratorCells(row, reportWarning) {
  function parseValue(column, text = row[column]) {
    if (text === '') return null;
    const [parseText, expectation] = PARSERS_BY_COLUMN[column];
    const value = parseText(text, reportWarning) ?? null;
    if (value === null) reportWarning(`ignored ${column} "${text}", expected ${expectation}`);
    return value;
  }
  const parseList = (column) =>
    splitList(row[column])
      .map((text) => parseValue(column, text))
      .filter(Boolean);

  return {
    barcodes: parseList('barcodes'),
    makerCountry: parseValue('maker_country'),
    origins: parseList('origins'),
    cocoaPercent: parseValue('cocoa_percent'),
    awards: parseList('awards'),
    scoreOverride: parseValue('score'),
  };
}
