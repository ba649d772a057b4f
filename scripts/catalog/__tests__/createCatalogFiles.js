import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';

import { computeCheckDigit } from '../../../functions/shared/barcode.js';

/** Returns a GTIN-14 in the demonstration prefix, distinct for each `serialNumber`. */
export function createGtin(serialNumber) {
  const digits = `09528${String(serialNumber).padStart(8, '0')}`;
  return digits + computeCheckDigit(digits);
}

export function createProductRow(cells = {}) {
  return {
    code: createGtin(1),
    product_name: 'Forest Dark 70%',
    brands: 'Quillon',
    categories_tags: 'en:snacks,en:chocolates',
    ingredients_text: 'Cocoa mass, sugar, cocoa butter',
    ...cells,
  };
}

export function createReviewRow(cells = {}) {
  return {
    ref: '1',
    company_manufacturer: 'Quillon',
    company_location: 'U.S.A.',
    review_date: '2020',
    country_of_bean_origin: 'Peru',
    specific_bean_origin_or_bar_name: 'Cuzco',
    cocoa_percent: '70%',
    ingredients: '3- B,S,C',
    most_memorable_characteristics: 'cherry,sl. smokey',
    rating: '3.5',
    ...cells,
  };
}

export function createLinkRow(barcode) {
  const { ref, company_manufacturer, specific_bean_origin_or_bar_name, cocoa_percent } =
    createReviewRow();
  return { barcode, ref, company_manufacturer, specific_bean_origin_or_bar_name, cocoa_percent };
}

export function createCuratorRow(cells = {}) {
  return { name: 'Night Ferry', maker: 'Quillon', type: 'dark', cocoa_percent: '80', ...cells };
}

/** Returns writers of files in a temporary directory that is removed after the test file. */
export function createCatalogFiles() {
  let directory;
  let fileCount = 0;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'nibnote-catalog-'));
  });
  afterAll(() => rm(directory, { recursive: true }));

  async function writeContent(content, extension = 'csv') {
    fileCount += 1;
    const filePath = path.join(directory, `table${fileCount}.${extension}`);
    await writeFile(filePath, content);
    return filePath;
  }

  function writeRows(...rows) {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    return writeContent(Papa.unparse(rows, { columns }));
  }
  return { writeContent, writeRows };
}
