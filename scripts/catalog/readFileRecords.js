import path from 'node:path';

import { CsvError } from 'csv-parse';

import { FORMATS } from './formats/formats.js';
import { ImportError } from './ImportError.js';
import { openTable } from './openTable.js';
import { parseTableRow } from './parseTableRow.js';

const PROGRESS_INTERVAL_ROWS = 100_000;

function assertColumnsValid(filePath, { format, columns }, reporter) {
  const knownColumns = [...format.requiredColumns, ...format.optionalColumns];
  for (const [index, column] of columns.entries()) {
    const isKnown = knownColumns.includes(column);
    if (isKnown && columns.indexOf(column) !== index) {
      throw new ImportError(`${filePath} has the column "${column}" twice`);
    }
    if (!isKnown && column !== '' && format.reportsUnknownColumns) {
      reporter.reportWarning(
        path.basename(filePath),
        `ignored the unknown column "${column}", expected one of ${knownColumns.join(', ')}`,
      );
    }
  }
}

async function readTableRecords(filePath, { keepsImageUrls, reporter }) {
  const fileName = path.basename(filePath);
  const table = await openTable(filePath, FORMATS);
  assertColumnsValid(filePath, table, reporter);

  const entries = [];
  const counts = { rowCount: 0, skippedCount: 0, unrelatedCount: 0 };
  for await (const { cells, lineNumber } of table.rows) {
    if (lineNumber <= table.lineNumber) continue;
    counts.rowCount += 1;
    if (counts.rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      reporter.reportProgress(`${fileName}: ${counts.rowCount} rows read`);
    }
    if (cells === null) {
      counts.unrelatedCount += 1;
      continue;
    }

    const location = `${fileName}:${lineNumber}`;
    const reportWarning = (message) => reporter.reportWarning(location, message);
    const context = { fileName, location, keepsImageUrls, reportWarning };
    const { record, skipReason } = parseTableRow(table, cells, context);
    if (record) entries.push({ record, location });
    if (skipReason) {
      counts.skippedCount += 1;
      reporter.reportSkip(location, skipReason);
    }
  }
  reporter.reportProgress(
    `${fileName} (${table.format.name}): ${entries.length} rows accepted, ` +
      `${counts.skippedCount} skipped, ${counts.unrelatedCount} in other categories`,
  );
  return entries;
}

/** Returns `{ record, location }` for each accepted row of `filePath`, and reports the others. */
export async function readFileRecords(filePath, options) {
  try {
    return await readTableRecords(filePath, options);
  } catch (error) {
    const isMalformed = error instanceof CsvError || error.code?.startsWith('Z_');
    throw isMalformed ? new ImportError(`${filePath} is malformed: ${error.message}`) : error;
  }
}
