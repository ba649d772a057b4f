import Papa from 'papaparse';

import { BAR_TYPE_LABELS } from '../../functions/shared/barTypes.js';
import { getFlavorTag } from '../../functions/shared/flavorTags.js';
import { isLiveRecord } from '../../functions/shared/journalRecords.js';
import { getLocalDay } from '../../functions/shared/localDay.js';
import { buildCollectionRows, getJournalBar } from './collectionRows.js';
import { listLiveRecords } from './journalEntries.js';

const COLUMN_NAMES = [
  'Date',
  'Bar',
  'Maker',
  'Origin',
  'Cocoa %',
  'Type',
  'Score',
  'In My Bars',
  'My rating',
  'Flavors',
  'Would buy again',
  'Note',
];

/** Papa Parse's default pattern misses a formula after spaces, which spreadsheets can trim. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function formatBoolean(value) {
  if (value === null) return null;
  return value ? 'Yes' : 'No';
}

function formatLocalDate(time) {
  const date = new Date(time);
  return getLocalDay(date, -date.getTimezoneOffset());
}

function listCells(journal, { date, bar, tasting }) {
  return [
    formatLocalDate(date),
    bar.name,
    bar.makerName,
    bar.origins
      .map(({ country, region }) => (region ? `${region}, ${country}` : country))
      .join('; '),
    bar.cocoaPercent,
    BAR_TYPE_LABELS[bar.type],
    bar.score,
    formatBoolean(isLiveRecord(journal.collectionItems.get(bar.id)?.record)),
    tasting?.rating,
    tasting?.flavorTags.map((key) => getFlavorTag(key).label).join(', '),
    formatBoolean(tasting?.buyAgain ?? null),
    tasting?.note,
  ];
}

/** Returns a CSV row for each tasting and each saved bar without one, newest first. */
export function formatJournalCsv(journal) {
  const tastedRows = listLiveRecords(journal.tastings).map((tasting) => ({
    date: tasting.createdAt,
    bar: getJournalBar(journal, tasting.barId),
    tasting,
  }));
  const untastedRows = buildCollectionRows(journal).filter((row) => !row.latestTasting);
  const rows = [...tastedRows, ...untastedRows]
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date))
    .map((row) => listCells(journal, row));
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  const csv = Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return Papa.BYTE_ORDER_MARK + csv;
}
