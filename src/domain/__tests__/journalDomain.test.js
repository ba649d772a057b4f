import fc from 'fast-check';
import Papa from 'papaparse';

import { FEATURED_BARS } from '../../../dev/sampleCatalog/featuredBars.js';
import { createTasting } from '../../../dev/testing/createTasting.js';
import { toBarSummary } from '../../../functions/shared/barSummary.js';
import { createCollectionItem } from '../../../functions/shared/journalRecords.js';
import { buildBar } from '../../../functions/src/catalog/buildBar.js';
import { buildCollectionRows } from '../collectionRows.js';
import { filterCollectionRows } from '../filterCollectionRows.js';
import { formatJournalCsv } from '../formatJournalCsv.js';
import { formatJournalBackup, parseJournalBackup } from '../journalBackup.js';
import { planImport, planTastingSave } from '../journalEdits.js';
import { applyChanges, EMPTY_JOURNAL } from '../journalEntries.js';
import { sortCollectionRows } from '../sortCollectionRows.js';

const [sambirano, piura, hazelnutMilk, unscored] = [
  'sambirano',
  'piura',
  'hazelnutMilk',
  'unscored',
]
  .map((key) => buildBar(FEATURED_BARS[key]))
  .map((bar, index) => ({ ...toBarSummary(bar), score: [90, 95, 40, null][index] }));
const BARS = [sambirano, piura, hazelnutMilk, unscored];

function getTime(day) {
  return `2026-03-0${day}T12:00:00.000Z`;
}

function createJournal(tastings) {
  const collectionItems = BARS.map(({ id }) => createCollectionItem(id, getTime(1)));
  const backup = { tastings, collectionItems, bars: BARS };
  return applyChanges(EMPTY_JOURNAL, planImport(EMPTY_JOURNAL, backup));
}

function createTastingOf(bar, day, fields) {
  return createTasting({ barId: bar.id, updatedAt: getTime(day), ...fields });
}

function encodeText(text) {
  return new TextEncoder().encode(text);
}

const journal = createJournal([
  createTastingOf(sambirano, 2, { rating: 5, note: 'Like crème brûlée', buyAgain: true }),
  createTastingOf(sambirano, 5, { rating: 3, flavorTags: ['citrus'], buyAgain: false }),
  createTastingOf(piura, 4, { rating: 4.5, flavorTags: ['honey'], buyAgain: true }),
  createTastingOf(hazelnutMilk, 3, { rating: 2, note: 'For the kids 🎂' }),
]);
const rows = buildCollectionRows(journal);

describe('sortCollectionRows', () => {
  it.each([
    ['date', false, [sambirano, piura, hazelnutMilk, unscored]],
    ['date', true, [unscored, hazelnutMilk, piura, sambirano]],
    ['rating', false, [piura, sambirano, hazelnutMilk, unscored]],
    ['rating', true, [hazelnutMilk, sambirano, piura, unscored]],
    ['score', false, [piura, sambirano, hazelnutMilk, unscored]],
    ['cocoaPercent', true, [hazelnutMilk, piura, sambirano, unscored]],
  ])('sorts by %s (ascending: %s) with missing values last', (field, isAscending, expectedBars) => {
    const sortedRows = sortCollectionRows(rows, { field, isAscending });

    expect(sortedRows.map(({ bar }) => bar)).toEqual(expectedBars);
  });
});

describe('filterCollectionRows', () => {
  it.each([
    [{ tab: 'tasted' }, [sambirano, piura, hazelnutMilk]],
    [{ tab: 'wantToTry' }, [unscored]],
    [{ filters: { types: ['milk', 'white'] } }, [hazelnutMilk, unscored]],
    [{ filters: { countries: ['Peru'] } }, [piura]],
    [{ filters: { makerIds: [sambirano.makerId] } }, [sambirano]],
    [{ filters: { minRating: 4 } }, [piura]],
    [{ filters: { flavorTags: ['honey'] } }, [piura]],
    [{ filters: { isBuyAgain: true } }, [piura]],
    [{ filters: { cocoaRange: { min: 0, max: 70 } } }, [piura, hazelnutMilk]],
    [{ filters: { types: ['dark'], minRating: 3, flavorTags: ['citrus'] } }, [sambirano]],
    [{ query: 'CREME brulee' }, [sambirano]],
    [{ query: 'lumbre honey' }, [piura]],
    [{ query: 'oree' }, [unscored]],
    [{ query: '🎂' }, [hazelnutMilk]],
    [{ query: '(.*' }, []],
  ])('applies %j', (criteria, expectedBars) => {
    expect(filterCollectionRows(rows, criteria).map(({ bar }) => bar)).toEqual(expectedBars);
  });
});

describe('planTastingSave', () => {
  it('makes a new tasting the latest although the clock is behind the previous one', () => {
    const edit = { bar: piura, tastingId: createTasting().id, content: { rating: 1 } };

    const changes = planTastingSave(journal, Date.parse(getTime(1)), edit);

    const changedRows = buildCollectionRows(applyChanges(journal, changes));
    expect(changedRows.find(({ bar }) => bar.id === piura.id).latestTasting.rating).toBe(1);
  });
});

describe('formatJournalCsv', () => {
  function parseRows(source) {
    return Papa.parse(formatJournalCsv(source), { header: true }).data;
  }

  it('has a row for each tasting and each untasted bar', () => {
    const csvRows = parseRows(journal);

    expect(csvRows.map((row) => row['My rating'])).toEqual(['3', '4.5', '2', '5', '']);
    expect(csvRows[0]).toMatchObject({
      Bar: 'Sambirano Valley',
      Origin: 'Sambirano, Madagascar',
      Flavors: 'Citrus',
      'Would buy again': 'No',
    });
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\nsecond line'])(
    'keeps the note %j as text',
    (note) => {
      expect(parseRows(createJournal([createTasting({ note })]))[0].Note).toBe(`'${note}`);
    },
  );
});

describe('parseJournalBackup', () => {
  const backupText = formatJournalBackup(journal, getTime(9));

  function editBackup(fields) {
    return JSON.stringify({ ...JSON.parse(backupText), ...fields });
  }

  it('restores any note exactly', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (note) => {
        const tasting = createTasting({ note });
        const text = formatJournalBackup(createJournal([tasting]), getTime(9));

        expect(parseJournalBackup(encodeText(text)).tastings).toEqual([tasting]);
      }),
    );
  });

  it('accepts a byte order mark and CRLF line endings', () => {
    const text = `\ufeff${backupText.replaceAll('\n', '\r\n')}`;

    expect(parseJournalBackup(encodeText(text)).tastings).toHaveLength(4);
  });

  it.each([
    ['an empty file', encodeText(''), 'not_json'],
    ['a truncated file', encodeText(backupText.slice(0, 500)), 'not_json'],
    ['other JSON', encodeText('null'), 'not_backup'],
    ['a CSV export', encodeText(formatJournalCsv(journal)), 'not_json'],
    ['Latin-1 text', Uint8Array.from(backupText, (letter) => letter.charCodeAt(0)), 'not_json'],
    ['a later version', encodeText(editBackup({ version: 2 })), 'newer_version'],
    [
      'an invalid rating',
      encodeText(editBackup({ tastings: [createTasting({ rating: 7 })] })),
      'invalid_content',
    ],
  ])('rejects %s', (description, bytes, code) => {
    expect(() => parseJournalBackup(bytes)).toThrow(expect.objectContaining({ code }));
  });
});

describe('planImport', () => {
  it('takes the latest of two versions of a tasting in one file', () => {
    const newer = createTastingOf(piura, 3, { rating: 5 });
    const older = { ...newer, rating: 1, updatedAt: getTime(2) };

    expect(createJournal([newer, older]).tastings.get(newer.id).record).toEqual(newer);
  });

  it('changes nothing when the same backup is imported again', () => {
    const backup = parseJournalBackup(encodeText(formatJournalBackup(journal, getTime(9))));

    expect(planImport(journal, backup)).toEqual([]);
  });
});
