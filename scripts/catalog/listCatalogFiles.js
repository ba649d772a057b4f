import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { ImportError } from './ImportError.js';

const TABLE_FILE_PATTERN = /^[^.].*\.(csv|tsv)(\.gz)?$/i;

async function listFilesAtPath(inputPath) {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];

  const fileNames = (await readdir(inputPath)).filter((name) => TABLE_FILE_PATTERN.test(name));
  if (fileNames.length === 0) throw new ImportError(`${inputPath} has no .csv or .tsv file`);
  return fileNames.sort().map((fileName) => path.join(inputPath, fileName));
}

/** Returns `paths` with each directory replaced by the table files directly inside it. */
export async function listCatalogFiles(paths) {
  return (await Promise.all(paths.map(listFilesAtPath))).flat();
}
