import { isDeepStrictEqual } from 'node:util';

import { listCatalogFiles } from './listCatalogFiles.js';
import { readFileRecords } from './readFileRecords.js';

/** Returns `{ record, location }` for the rows of `paths`. Of rows with one key, the last wins. */
export async function readCatalogRecords(paths, { keepsImageUrls, reporter }) {
  const entriesByKey = new Map();
  for (const filePath of await listCatalogFiles(paths, reporter)) {
    for (const entry of await readFileRecords(filePath, { keepsImageUrls, reporter })) {
      const earlierEntry = entriesByKey.get(entry.record.key);
      if (earlierEntry && !isDeepStrictEqual(earlierEntry.record, entry.record)) {
        reporter.reportSkip(earlierEntry.location, `replaced by ${entry.location}`);
      }
      entriesByKey.set(entry.record.key, entry);
    }
  }
  return [...entriesByKey.values()];
}
