import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { ImportError } from './ImportError.js';

const TABLE_FILE_PATTERN = /^[^.].*\.(csv|tsv)(\.gz)?$/i;
const WORKBOOK_FILE_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const WORKBOOK_MESSAGE = 'is a workbook; save its sheet as CSV UTF-8';

async function listDirectoryFiles(directory, reporter) {
  const fileNames = (await readdir(directory)).sort();
  for (const fileName of fileNames.filter((name) => WORKBOOK_FILE_PATTERN.test(name))) {
    reporter.reportSkip(fileName, `it ${WORKBOOK_MESSAGE}`);
  }
  const tableNames = fileNames.filter((name) => TABLE_FILE_PATTERN.test(name));
  if (tableNames.length === 0) throw new ImportError(`${directory} has no .csv or .tsv file`);
  return tableNames.map((fileName) => path.join(directory, fileName));
}

async function listFilesAtPath(inputPath, reporter) {
  if ((await stat(inputPath)).isDirectory()) return listDirectoryFiles(inputPath, reporter);
  if (WORKBOOK_FILE_PATTERN.test(inputPath)) {
    throw new ImportError(`${inputPath} ${WORKBOOK_MESSAGE}`);
  }
  return [inputPath];
}

/** Returns `paths` with each directory replaced by the table files directly inside it. */
export async function listCatalogFiles(paths, reporter) {
  const fileLists = await Promise.all(
    paths.map((inputPath) => listFilesAtPath(inputPath, reporter)),
  );
  return fileLists.flat();
}
