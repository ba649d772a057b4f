import { spawnSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { ORIGIN_COUNTRIES } from '../../../functions/shared/origins.js';
import { createReporter } from '../createReporter.js';
import { findCountry } from '../fields/countries.js';
import { createMakerKey, selectBrand } from '../fields/makerNames.js';
import { parseCatalog } from '../parseCatalog.js';
import {
  createCatalogFiles,
  createCuratorRow,
  createGtin,
  createLinkRow,
  createProductRow,
  createReviewRow,
} from './createCatalogFiles.js';

const { writeContent, writeRows } = createCatalogFiles();

async function parseFiles(paths, options) {
  const lines = [];
  const reporter = createReporter((line) => lines.push(line));
  const bars = await parseCatalog(await Promise.all(paths), { ...options, reporter });
  return { bars, bar: bars[0], report: lines.join('\n') };
}

function parseProduct(cells, options) {
  return parseFiles([writeRows(createProductRow(cells))], options);
}

function formatOrigins(bar) {
  return bar.origins.map(({ country, region }) => [country, region].filter(Boolean).join(' / '));
}

describe('Flavors of Cacao', () => {
  it('converts a review to a scored bar', async () => {
    const { bar } = await parseFiles([writeRows(createReviewRow())]);

    expect(bar).toMatchObject({
      makerCountry: 'United States',
      origins: [{ country: 'Peru', region: 'Cusco' }],
      cocoaPercent: 70,
      ingredients: ['Cocoa beans', 'Sugar', 'Cocoa butter'],
      flavorNotes: ['cherry', 'slightly smoky'],
      flavorTags: expect.arrayContaining(['cherry']),
      score: 75,
      scoreSource: { kind: 'tasting', publisher: 'Flavors of Cacao', year: 2020 },
    });
  });

  it.each([
    ['Blend', 'House Blend', []],
    ['Blend', 'Ghana, Dom. Rep.', ['Dominican Republic', 'Ghana']],
    ['U.S.A. (Puerto Rico)', 'Finca', ['Puerto Rico']],
    ['Sumatra', 'Estate', ['Indonesia / Sumatra']],
    ['Bolivia', 'Alto Beni', ['Bolivia / Alto Beni']],
    ['Venezuela', 'Porcelana', ['Venezuela']],
  ])('derives the origins of %s, "%s"', async (country, name, expectedOrigins) => {
    const row = createReviewRow({
      country_of_bean_origin: country,
      specific_bean_origin_or_bar_name: name,
    });
    const { bar } = await parseFiles([writeRows(row)]);

    expect(formatOrigins(bar)).toEqual(expectedOrigins);
  });

  it('expands the abbreviations in a name', async () => {
    const row = createReviewRow({
      specific_bean_origin_or_bar_name: 'H. Alta w/ nibs, 2017 h., b. 12',
    });
    const { bar } = await parseFiles([writeRows(row)]);

    expect(bar.name).toBe('Hacienda Alta with Nibs, 2017 Harvest, Batch 12');
  });

  it('reports a percentage that a spreadsheet saved as a fraction', async () => {
    const { report } = await parseFiles([writeRows(createReviewRow({ cocoa_percent: '0.7' }))]);

    expect(report).toContain('ignored cocoa_percent "0.7"');
  });

  it('rejects text that is not UTF-8', async () => {
    const row = createReviewRow({ company_manufacturer: 'Caf\ufffd' });

    await expect(parseFiles([writeRows(row)])).rejects.toThrow('.csv:2 is not UTF-8');
  });

  it('keeps the latest of two tastings of one bar', async () => {
    const laterRow = createReviewRow({ ref: '2', review_date: '2024', rating: '4' });
    const { bars } = await parseFiles([writeRows(laterRow, createReviewRow())]);

    expect(bars.map((bar) => bar.score)).toEqual([90]);
  });
});

describe('Open Food Facts', () => {
  it.each([
    ['QUILLON NOIR INTENSE 70% CACAO 100g', 'Noir Intense', 70],
    ["tablette de chocolat noir à l'orange (lot de 2 x 100 g)", "Chocolat Noir à l'Orange", null],
    ['85 % Cocoa Mint Dark Chocolate Bar', 'Mint Dark Chocolate', 85],
    ['Quillon 90%', 'Dark Chocolate', 90],
    ['Milk chocolate 30% less sugar', 'Milk Chocolate 30% Less Sugar', null],
    ['Quillon with toffee', 'Quillon with Toffee', null],
  ])('reads the name and percentage of "%s"', async (productName, name, cocoaPercent) => {
    expect((await parseProduct({ product_name: productName })).bar).toMatchObject({
      name,
      cocoaPercent,
    });
  });

  it.each([
    ['Sucre, beurre de cacao 24%, noisettes 20%. Cacao : 31% minimum.', 31],
    ['Sugar, milk. Cocoa solids: 33% minimum', 33],
    ['Pâte de cacao 64%, sucre', null],
  ])('reads the percentage declared in "%s"', async (text, expectedPercent) => {
    const { bar } = await parseProduct({ product_name: 'Forest', ingredients_text: text });

    expect(bar.cocoaPercent).toBe(expectedPercent);
  });

  it.each([
    [{ product_name: 'Cioccolato al latte' }, 'milk'],
    [{ product_name: 'Dark milk 55%' }, 'milk'],
    [{ product_name: 'Chocolat noir sans lait' }, 'dark'],
    [{ product_name: 'Piura Blanco 70%' }, 'dark'],
    [{ product_name: 'Ivory', categories_tags: 'en:chocolates,en:white-chocolates' }, 'white'],
    [{ product_name: 'Classic', ingredients_text: 'Sugar, milk powder, cocoa mass' }, 'milk'],
    [{ product_name: 'Classic', ingredients_text: '' }, 'other'],
  ])('finds the type of %j', async (cells, expectedType) => {
    expect((await parseProduct(cells)).bar.type).toBe(expectedType);
  });

  it.each([
    [{ product_name: 'Noir Pérou Piura' }, ['Peru / Piura']],
    [{ ingredients_text: "Pâte de cacao d'Équateur, sucre du Brésil" }, ['Ecuador']],
    [{ origins: "Côte d'Ivoire" }, ["Côte d'Ivoire"]],
    [{ product_name: 'Noir vanille de Madagascar' }, []],
    [{ product_name: 'Dark with Brazil nuts' }, []],
    [{ origins: 'Madagascar', ingredients_text: 'Cacao, vanille de Madagascar' }, []],
    [{ origins: 'Bolivie,Philippines' }, []],
    [{ origins: 'Belgium,United States' }, []],
  ])('takes only cacao origins from %j', async (cells, expectedOrigins) => {
    expect(formatOrigins((await parseProduct(cells)).bar)).toEqual(expectedOrigins);
  });

  it.each([
    [{ product_name: '' }, 'product_name is empty'],
    [{ brands: '' }, 'brands names no maker'],
    [{ code: '4311501062448' }, 'barcode "4311501062448" is not a valid GTIN'],
    [{ code: '2012345001992' }, 'barcode 2012345001992 is an in-store code'],
    [{ product_name: 'Œufs au lait' }, '"Œufs au lait" is not a bar (word "oeufs")'],
    [{ categories_tags: 'en:chocolates,en:bonbons' }, '"Forest Dark 70%" is not a bar (category'],
  ])('skips %j with its line and reason', async (cells, expectedReason) => {
    const { bars, report } = await parseProduct(cells);

    expect(bars).toEqual([]);
    expect(report).toContain(`.csv:2: skipped: ${expectedReason}`);
  });

  it('converts kJ to kcal', async () => {
    const { bar } = await parseProduct({ energy_100g: '2393', fat_100g: '38' });

    expect(bar.nutrition).toEqual({ energyKcal: 572, fat: 38, sugars: null, protein: null });
  });

  it.each([
    [{ 'energy-kcal_100g': '210', fat_100g: '14' }],
    [{ energy_100g: '7440' }],
    [{ fat_100g: '60', sugars_100g: '60' }],
  ])('drops the implausible nutrition %j and keeps the bar', async (cells) => {
    const { bar, report } = await parseProduct(cells);

    expect(bar.nutrition).toBeNull();
    expect(report).toContain('implausible nutrition');
  });

  it.each([
    ['https://example.org/bar.jpg', false, null],
    ['https://example.org/bar.jpg', true, 'https://example.org/bar.jpg'],
    ['http://example.org/bar.jpg', true, null],
  ])('stores %s with keepsImageUrls %s as %s', async (url, keepsImageUrls, expectedUrl) => {
    expect((await parseProduct({ image_url: url }, { keepsImageUrls })).bar.imageUrl).toBe(
      expectedUrl,
    );
  });

  it('reads the gzipped tab-separated export, in which quotes are plain text', async () => {
    const rows = [
      createProductRow({ product_name: '"Soup', categories_tags: 'en:soups' }),
      createProductRow({ product_name: '"Forest 70%' }),
    ];
    const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) =>
      cells.join('\t'),
    );
    const { bars, report } = await parseFiles([writeContent(gzipSync(lines.join('\n')), 'csv.gz')]);

    expect(bars.map((bar) => bar.name)).toEqual(['Forest']);
    expect(report).toContain('1 in other categories');
  });

  it('gives a named bar or a skip reason for any text', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab É7%(),-"&/'.split(''), 'Quillon') });
    await fc.assert(
      fc.asyncProperty(text, text, text, async (name, brands, ingredientText) => {
        const { bar, report } = await parseProduct({
          product_name: name,
          brands,
          ingredients_text: ingredientText,
        });

        expect(bar ? `${bar.name}|${bar.makerName}` : report).toMatch(
          bar ? /^\S.*\|\S/ : /skipped: /,
        );
      }),
      { numRuns: 40 },
    );
  });
});

describe('curator format', () => {
  it('reads every column', async () => {
    const row = createCuratorRow({
      barcodes: `${createGtin(1)}; 42563008123`,
      maker_country: 'England',
      origins: 'Vietnam / Dong Nai Province; Ghana',
      cocoa_percent: '72,5 %',
      ingredients: 'Piura, Peru cacao; Toffee (sugar; butter)',
      flavor_notes: 'Fig; Honey',
      awards: 'Pod Prize / 2021 / Gold; Pod Prize / 2022 /',
      score: '88',
      energy_kcal: '570',
      source: 'Maker website',
    });
    const { bar } = await parseFiles([writeRows(row)]);

    expect(formatOrigins(bar)).toEqual(['Vietnam / Đồng Nai', 'Ghana']);
    expect(bar).toMatchObject({
      barcodes: [createGtin(1), '00042563008123'],
      makerCountry: 'United Kingdom',
      cocoaPercent: 72.5,
      ingredients: ['Piura, Peru cacao', 'Toffee (sugar; butter)'],
      flavorNotes: ['fig', 'honey'],
      awards: [
        { name: 'Pod Prize', year: 2021, level: 'Gold' },
        { name: 'Pod Prize', year: 2022, level: null },
      ],
      score: 88,
      nutrition: { energyKcal: 570 },
      sources: [{ name: 'Maker website', url: null }],
    });
  });

  it.each([
    ['commas', 'Cocoa beans, sugar', 'Fig, honey'],
    ['line breaks', 'Cocoa beans\r\nSugar', 'Fig\nHoney'],
  ])('splits lists that use %s', async (description, ingredients, flavorNotes) => {
    const row = createCuratorRow({ ingredients, flavor_notes: flavorNotes });

    expect((await parseFiles([writeRows(row)])).bar).toMatchObject({
      ingredients: ['Cocoa beans', 'Sugar'],
      flavorNotes: ['fig', 'honey'],
    });
  });

  it('separates the allergen statement of a pasted label', async () => {
    const row = createCuratorRow({ ingredients: 'Cocoa beans, sugar. May contain milk.' });

    expect((await parseFiles([writeRows(row)])).bar).toMatchObject({
      ingredients: ['Cocoa beans', 'Sugar'],
      allergenStatement: 'May contain milk.',
    });
  });

  it.each(['Batch 231018', '100% Cacao'])('keeps the name "%s"', async (name) => {
    const row = createCuratorRow({ name, cocoa_percent: '' });

    expect((await parseFiles([writeRows(row)])).bar.name).toBe(name);
  });

  it('reports a region that is not curated', async () => {
    const { report } = await parseFiles([writeRows(createCuratorRow({ origins: 'Peru / Ghana' }))]);

    expect(report).toContain('ignored the region "Ghana", which is not listed for Peru');
  });

  it('reads the column "Cocoa %"', async () => {
    const { bar } = await parseFiles([
      writeContent('Name,Maker,Type,Cocoa %\nFig,Quillon,dark,70'),
    ]);

    expect(bar.cocoaPercent).toBe(70);
  });

  it.each([
    ['Fig,Quillon,dark,72,5,,', '7 cells for 6 columns'],
    ['#N/A,Quillon,dark,72,,', 'name is the formula error #N/A'],
  ])('skips the row %s', async (line, expectedReason) => {
    const content = `name,maker,type,cocoa_percent,score,awards\n${line}`;

    expect((await parseFiles([writeContent(content)])).report).toContain(
      `:2: skipped: ${expectedReason}`,
    );
  });

  it('rejects a workbook', async () => {
    await expect(parseFiles([writeContent('PK', 'xlsx')])).rejects.toThrow('is a workbook');
  });

  it('reports a workbook in a directory', async () => {
    const directory = path.join(path.dirname(await writeContent('')), 'workbooks');
    await mkdir(directory);
    await writeFile(path.join(directory, 'bars.xlsx'), 'PK');
    await writeFile(path.join(directory, 'bars.csv'), 'name,maker,type');

    expect((await parseFiles([directory])).report).toContain(
      'bars.xlsx: skipped: it is a workbook',
    );
  });

  const TABLE = 'name,maker,type\nForêt,Quillon,dark\n';
  it.each([
    ['semicolons and CRLF', TABLE.replaceAll(',', ';').replaceAll('\n', '\r\n')],
    ['a title and empty rows', `My bars\n\n${TABLE},,\n`],
    ['quoted headers in another case', TABLE.replace('name,maker', '\ufeff"Name", "MAKER"')],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${TABLE.replaceAll(',', '\t')}`, 'utf16le')],
  ])('reads a file with %s', async (description, content) => {
    const { bars } = await parseFiles([writeContent(content)]);

    expect(bars).toMatchObject([{ name: 'Forêt', makerName: 'Quillon' }]);
  });

  it.each([
    ['Windows-1252', Buffer.from(TABLE, 'latin1'), 'save it as CSV UTF-8'],
    ['UTF-16BE', Buffer.from(`\ufeff${TABLE}`, 'utf16le').swap16(), 'not saved as CSV UTF-8'],
    ['an unknown header', 'title,brand\nForest,Quillon', 'has no header row'],
    ['a missing column', 'name,type', 'lacks columns of curator format: maker'],
    ['a repeated column', 'name,maker,type,name', 'has the column "name" twice'],
    ['an unclosed quote', `${TABLE}"Night,Quillon,dark\n`, 'is malformed'],
  ])('rejects a file with %s', async (description, content, expectedMessage) => {
    await expect(parseFiles([writeContent(content)])).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['cocoa_percent', '1000'],
    ['cocoa_percent', '0.7'],
    ['barcodes', '9.52812E+12'],
    ['barcodes', '8938510000000'],
    ['origins', 'Atlantis'],
  ])('keeps the bar and reports the invalid %s "%s"', async (column, text) => {
    const { bars, report } = await parseFiles([writeRows(createCuratorRow({ [column]: text }))]);

    expect(bars).toHaveLength(1);
    expect(report).toContain(`:2: warning: ignored ${column} "${text}"`);
  });
});

describe('merging', () => {
  it.each([
    ['The Hershey Company', "Hershey's"],
    ['Olive & Sinclair Chocolate Co', 'Olive and Sinclair'],
    ['Chocolaterie Frédéric', 'CHOCOLATERIE FREDERIC'],
  ])('takes "%s" and "%s" for one maker', (first, second) => {
    expect(createMakerKey(first)).toBe(createMakerKey(second));
  });

  it.each([
    ['Mondelez International, Toblerone', 'Toblerone'],
    ['Lindt & Sprungli (Usa) Inc.', 'Lindt'],
    ['raw-halo', 'Raw Halo'],
  ])('selects from the brands "%s" the maker %s', (brands, expectedMaker) => {
    expect(selectBrand(brands)).toBe(expectedMaker);
  });

  it('spells every curated origin as the import does', () => {
    expect(ORIGIN_COUNTRIES.map(findCountry)).toEqual(ORIGIN_COUNTRIES);
  });

  it.each([
    [{ brands: 'QUILLON Chocolate', product_name: 'forest dark 70 %' }, 1],
    [{ ingredients_text: 'Pâte de cacao, sucre de canne, beurre de cacao' }, 1],
    [{ ingredients_text: 'Cocoa mass, sugar, cocoa butter, hazelnuts' }, 2],
    [{ origins: 'Ghana' }, 2],
    [{ product_name: 'Forest Dark 85%' }, 2],
  ])('with a second barcode that differs by %j gives %i bars', async (cells, expectedCount) => {
    const secondRow = createProductRow({ code: createGtin(2), ...cells });
    const { bars } = await parseFiles([
      writeRows(createProductRow({ origins: 'Peru' }), secondRow),
    ]);

    expect(bars).toHaveLength(expectedCount);
  });

  it('joins a review and a product through a link, in any file order', async () => {
    const paths = [createReviewRow(), createProductRow(), createLinkRow(createGtin(1))].map((row) =>
      writeRows(row),
    );
    const { bars } = await parseFiles(paths);
    const { bar: reversedBar } = await parseFiles(paths.reverse());

    expect(bars).toMatchObject([
      {
        id: reversedBar.id,
        name: 'Cuzco',
        barcodes: [createGtin(1)],
        ingredients: ['Cocoa mass', 'Sugar', 'Cocoa butter'],
        sources: [{ name: 'Flavors of Cacao' }, { name: 'Open Food Facts', license: 'ODbL' }],
      },
    ]);
  });
});

describe('command', () => {
  function runCommand(...commandArguments) {
    return spawnSync(process.execPath, ['scripts/importCatalog.js', ...commandArguments], {
      encoding: 'utf8',
    });
  }

  it('prints only bars on stdout and the report on stderr in a dry run', async () => {
    const filePath = await writeRows(createCuratorRow(), createCuratorRow({ type: 'purple' }));
    const { stdout, stderr } = runCommand('--dry-run', filePath);

    expect(JSON.parse(stdout).name).toBe('Night Ferry');
    expect(stderr).toMatch(
      /:3: skipped: type must be one of .* received "purple"[^]*maker +100.0%/,
    );
  });

  it('names a missing file in one line', () => {
    const { status, stderr } = runCommand('--dry-run', 'missing.csv');

    expect(status).toBe(1);
    expect(stderr).toMatch(/^.*missing\.csv.*\n$/);
  });
});
