import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { compose } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';

import { splitWords } from '../../functions/shared/normalizeText.js';
import { ImportError } from './ImportError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_ROW_BYTES = 1_000_000;
const CHUNK_BYTES = 256 * 1024;
const CSV_OPTIONS = {
  bom: true,
  info: true,
  max_record_size: MAX_ROW_BYTES,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function openFile(filePath) {
  const bytes = createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
  if (!/\.gz$/i.test(filePath)) return bytes;
  return compose(bytes, createGunzip({ chunkSize: CHUNK_BYTES }));
}

async function* readQuotedRows(filePath, csvOptions) {
  const rows = compose(openFile(filePath), parse({ ...CSV_OPTIONS, ...csvOptions }));
  for await (const { record, info } of rows) yield { cells: record, lineNumber: info.lines };
}

/** Splits only the lines that contain `requiredText`; the others yield `cells: null`. */
async function* readUnquotedRows(filePath, { delimiter, requiredText }) {
  let lineNumber = 0;
  for await (const line of createInterface({ input: openFile(filePath), crlfDelay: Infinity })) {
    lineNumber += 1;
    // A substring retains its whole input chunk in memory; the clone does not.
    const cells = line.includes(requiredText) ? structuredClone(line.split(delimiter)) : null;
    yield { cells, lineNumber };
  }
}

/** Returns the first rows as candidates for the header, once for each delimiter. */
async function readHeaderCandidates(filePath) {
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    const csvOptions = { delimiter, quote: false, to_line: MAX_HEADER_LINE_NUMBER };
    for await (const { cells, lineNumber } of readQuotedRows(filePath, csvOptions)) {
      const columns = cells.map((cell) => splitWords(cell.replace('%', ' percent')).join('_'));
      candidates.push({ delimiter, lineNumber, columns });
      if (lineNumber >= MAX_HEADER_LINE_NUMBER) break;
    }
  }
  return candidates;
}

function findHeader(filePath, candidates, formats) {
  const matches = candidates.flatMap((candidate) =>
    formats.map((format) => {
      const { requiredColumns } = format;
      const missingColumns = requiredColumns.filter((name) => !candidate.columns.includes(name));
      const foundCount = requiredColumns.length - missingColumns.length;
      return { header: { ...candidate, format }, missingColumns, foundCount };
    }),
  );
  const completeMatch = matches.find(({ missingColumns }) => missingColumns.length === 0);
  if (completeMatch) return completeMatch.header;

  const [closestMatch] = matches.sort((first, second) => second.foundCount - first.foundCount);
  if (closestMatch?.foundCount > 0) {
    const { header, missingColumns } = closestMatch;
    throw new ImportError(
      `${filePath}:${header.lineNumber} lacks columns of ${header.format.name}: ${missingColumns.join(', ')}`,
    );
  }
  throw new ImportError(
    `${filePath} has no header row of a format in docs/catalog.md, or is not saved as CSV UTF-8`,
  );
}

/**
 * Finds the header of one of `formats` in `filePath`. Returns that `format`, the `columns` in
 * snake case, the header's `lineNumber`, and `rows`, a stream of every row of the file.
 */
export async function openTable(filePath, formats) {
  const header = findHeader(filePath, await readHeaderCandidates(filePath), formats);
  const { delimiter, format } = header;
  const rows =
    delimiter === format.unquotedExport?.delimiter
      ? readUnquotedRows(filePath, format.unquotedExport)
      : readQuotedRows(filePath, { delimiter });
  return { ...header, rows };
}
